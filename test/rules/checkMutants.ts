// `npm run test:rules-mutation`: replaces each condition of firestore.rules with `true` in turn, and fails
// unless some case of the rules tests then fails. Arguments limit it to those line numbers.

import { runScript } from '../../dev/commands';
import { getAdminEnvironment, TEST_STACK } from '../../dev/stack/config';
import { ensureStack } from '../../dev/stack/stack';
import { ACCESS_CASES } from './accessCases';
import { createRulesEnvironment, RULES, type RulesCase } from './environment';
import { FIELD_CASES } from './fieldCases';
import { listMutants } from './mutants';

type RulesEnvironment = Awaited<ReturnType<typeof createRulesEnvironment>>;

/** A weaker rule can fail only a case that expects a denial. */
const DENIAL_CASES = [...FIELD_CASES, ...ACCESS_CASES].filter(({ isAllowed }) => !isAllowed);

/** Starts at `startIndex`, because adjacent conditions tend to fail adjacent cases. */
async function findFailingCase(environment: RulesEnvironment, startIndex: number): Promise<RulesCase | null> {
  await environment.resetDocuments();
  for (const rulesCase of [...DENIAL_CASES.slice(startIndex), ...DENIAL_CASES.slice(0, startIndex)]) {
    if (await environment.checkOperation(rulesCase.actor, rulesCase.operation)) return rulesCase;
  }
  return null;
}

async function checkMutants(environment: RulesEnvironment): Promise<void> {
  const baselineFailure = await findFailingCase(environment, 0);
  if (baselineFailure) throw new Error(`The unmodified rules fail the case "${baselineFailure.name}"`);

  const lineNumbers = process.argv.slice(2).map(Number);
  const mutants = listMutants(RULES).filter(
    ({ lineNumber }) => lineNumbers.length === 0 || lineNumbers.includes(lineNumber),
  );
  let killedCount = 0;
  let startIndex = 0;
  for (const { lineNumber, condition, rules } of mutants) {
    await environment.loadRules(rules);
    const failingCase = await findFailingCase(environment, startIndex);
    const outcome = failingCase ? `killed by "${failingCase.actor} cannot ${failingCase.name}"` : 'SURVIVED';
    console.log(`firestore.rules:${lineNumber} ${condition}\n  ${outcome}`);
    if (!failingCase) continue;
    killedCount += 1;
    startIndex = DENIAL_CASES.indexOf(failingCase);
  }
  console.log(`${killedCount} of ${mutants.length} mutants killed.`);
  if (killedCount < mutants.length) process.exitCode = 1;
}

runScript(async () => {
  Object.assign(process.env, getAdminEnvironment(TEST_STACK));
  const stack = await ensureStack(TEST_STACK);
  try {
    const environment = await createRulesEnvironment();
    await checkMutants(environment).finally(environment.close);
  } finally {
    await stack.stop();
  }
});
