import { expectAccessible, test } from '../support/dashboard';
import { SCENARIOS } from './scenarios';

test.use({ analyzer: 'real' });
test.describe.configure({ mode: 'parallel' });

for (const [name, runScenario] of Object.entries(SCENARIOS)) {
  test(`axe finds no violation in ${name}`, async ({ page, owner, server }) => {
    test.slow();
    await runScenario(
      page,
      owner,
      (stateName) => test.step(stateName, () => expectAccessible(page)),
      server,
    );
  });
}
