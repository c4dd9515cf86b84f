import { SCENARIOS } from '../dashboard/scenarios';
import { test } from '../support/dashboard';
import { DASHBOARD_VIEWPORTS, takeScreenshots } from '../support/screenshots';

test.use({ analyzer: 'real' });

for (const [name, runScenario] of Object.entries(SCENARIOS)) {
  test(`dashboard: ${name}`, ({ page, owner, server }) =>
    runScenario(
      page,
      owner,
      (stateName) => takeScreenshots(page, `dashboard-${stateName}`, DASHBOARD_VIEWPORTS),
      server,
    ));
}
