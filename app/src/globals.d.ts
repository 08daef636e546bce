/** Metro resolves an asset import to a module ID for expo-asset. */
declare module '*.html' {
  const assetId: number;
  export default assetId;
}

/** Expo inlines `EXPO_PUBLIC_` variables when it bundles. */
declare namespace NodeJS {
  interface ProcessEnv {
    [name: string]: string | undefined;
  }
  interface Process {
    env: ProcessEnv;
  }
}

// eslint-disable-next-line no-var -- only `var` merges with Node's declaration of this global
declare var process: NodeJS.Process;
