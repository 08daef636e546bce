/** A dense layer. `weights` holds one row of `biases.length` values for each input. */
export interface Layer {
  weights: Float32Array;
  biases: Float32Array;
}

/** A layer as the training scripts write it: base64 of signed bytes, each a multiple of `scale`. */
export interface StoredLayer {
  scale: number;
  weights: string;
  biases: number[];
}

export function decodeNetwork(layers: StoredLayer[]): Layer[] {
  return layers.map(({ scale, weights, biases }) => {
    const bytes = Int8Array.from(atob(weights), (character) => character.charCodeAt(0));
    return { weights: Float32Array.from(bytes, (byte) => byte * scale), biases: Float32Array.from(biases) };
  });
}

/** Skipping inputs that are not positive is both the ReLU of the layer before and the saving on blank paper. */
export function applyLayer({ weights, biases }: Layer, inputs: Float32Array): Float32Array {
  const outputs = biases.slice();
  const outputCount = outputs.length;
  for (let input = 0; input < inputs.length; input++) {
    const value = inputs[input] ?? 0;
    if (value <= 0) continue;
    const offset = input * outputCount;
    for (let output = 0; output < outputCount; output++) {
      outputs[output] = (outputs[output] ?? 0) + value * (weights[offset + output] ?? 0);
    }
  }
  return outputs;
}

export function applySoftmax(logits: Float32Array): Float32Array {
  const maximum = Math.max(...logits);
  const exponentials = logits.map((logit) => Math.exp(logit - maximum));
  const total = exponentials.reduce((first, second) => first + second);
  return exponentials.map((value) => value / total);
}

/** Runs a multilayer perceptron and returns the probability of each class. */
export function classifyFeatures(network: Layer[], features: Float32Array): Float32Array {
  return applySoftmax(network.reduce((inputs, layer) => applyLayer(layer, inputs), features));
}
