import {seedPaidOrganization} from '../../seed/paidOrganization';
import {createSeedBackend} from '../../seed/seedBackend';
import {createRandomLogins} from '../../seed/testLogins';
import type {Driver} from '../driver';

// Every variant shows the same organization, so the scenario saves no change to it.
const seededOrganization = seedPaidOrganization(createSeedBackend(), createRandomLogins());

async function captureOwnerHome({t, page, pressControl, captureScreen, waitForText}: Driver): Promise<void> {
  await waitForText('Ganeshotsav');
  await waitForText(t('common.donorCount', {count: 5}));
  await page.locator('img').first().waitFor({state: 'attached'});
  await captureScreen('home');
  const chart = page.getByLabel(t('home.chooseDay'));
  await chart.evaluate(element => element.scrollIntoView({block: 'center'}));
  await chart.click();
  await pressControl(t('home.nextDay'));
  await captureScreen('home-day');
  await chart.dragTo(chart, {targetPosition: {x: 1, y: 40}, steps: 5});
  await captureScreen('home-first-day');
  await pressControl(t('home.showRecentDays'));
  await page.getByText(t('home.eventsHint')).evaluate(element => element.scrollIntoView());
  await captureScreen('home-collectors');
}

async function captureReports({t, pressControl, captureScreen, waitForText}: Driver): Promise<void> {
  await pressControl(t('reports.title'));
  await waitForText(t('reports.summary.open'));
  for (const grouping of ['day', 'month', 'purpose', 'collector', 'mode'] as const) {
    await pressControl(t(`reports.groupings.${grouping}`));
    await captureScreen(`reports-${grouping}`);
  }
  await pressControl(t('common.back'));
}

async function captureEvents({t, pressControl, enterText, captureScreen, waitForText}: Driver): Promise<void> {
  await pressControl(t('events.title'));
  await waitForText(t('events.past'));
  await captureScreen('events');
  await pressControl(t('events.edit'));
  await captureScreen('events-edit');
  await pressControl(t('common.back'));
  await pressControl(t('events.startNext'));
  await enterText(t('events.target'), '10,50');
  await pressControl(t('common.continue'));
  await captureScreen('events-start-invalid');
  await enterText(t('events.name'), 'Navratri');
  await enterText(t('events.target'), '2,00,000');
  await pressControl(t('common.continue'));
  await captureScreen('events-start-confirm');
  await pressControl(t('common.notNow'));
  await pressControl(t('common.back'));
  await pressControl(t('common.discard'));
  await pressControl(t('common.back'));
}

async function captureCash({t, pressControl, enterText, captureScreen, waitForText}: Driver): Promise<void> {
  await pressControl(t('cash.title'));
  await waitForText(t('cash.totalHeld'));
  await captureScreen('cash');
  await pressControl(/^Rohan Jadhav,/);
  await waitForText('First three weeks');
  await captureScreen('cash-collector');
  await pressControl(t('cash.void'));
  await captureScreen('cash-void');
  await pressControl(t('common.notNow'));
  await pressControl(t('cash.record'));
  await captureScreen('cash-record');
  await enterText(t('cash.amount'), '9,00,000');
  await pressControl(t('common.save'));
  await waitForText(t('reasons.HANDOVER_EXCEEDS_BALANCE'));
  await captureScreen('cash-record-refused');
}

async function captureCollectorHome({t, pressControl, captureScreen, waitForText, setOnline}: Driver): Promise<void> {
  await waitForText(t('common.donorCount', {count: 3}));
  await waitForText(t('cash.notHandedOver'));
  await captureScreen('home-collector');
  await pressControl(new RegExp(`^${t('cash.title')},`));
  await waitForText('First three weeks');
  await captureScreen('cash-own');
  await pressControl(t('common.back'));
  await setOnline(false);
  await captureScreen('home-offline');
}

export async function captureScreens(driver: Driver): Promise<void> {
  const {owner, collector} = await seededOrganization;
  await driver.signIn(owner.uid);
  await captureOwnerHome(driver);
  await captureReports(driver);
  await captureEvents(driver);
  await captureCash(driver);

  await driver.signIn(collector.uid);
  await captureCollectorHome(driver);
}
