import {seedPaidOrganization} from '../../seed/paidOrganization';
import {createSeedBackend} from '../../seed/seedBackend';
import {createRandomLogins} from '../../seed/testLogins';
import type {Driver} from '../driver';

// Every variant shows the same organization, so the scenario saves no change to it.
const seededOrganization = seedPaidOrganization(createSeedBackend(), createRandomLogins());

async function captureOwnerHome({t, page, press, capture, waitForText}: Driver): Promise<void> {
  await waitForText('Ganeshotsav');
  await waitForText(t('common.donorCount', {count: 5}));
  await page.locator('img').first().waitFor({state: 'attached'});
  await capture('home');
  const chart = page.getByLabel(t('home.chooseDay'));
  await chart.evaluate(element => element.scrollIntoView({block: 'center'}));
  await chart.click();
  await press(t('home.nextDay'));
  await capture('home-day');
  await chart.dragTo(chart, {targetPosition: {x: 1, y: 40}, steps: 5});
  await capture('home-first-day');
  await press(t('home.showRecentDays'));
  await page.getByText(t('home.eventsHint')).evaluate(element => element.scrollIntoView());
  await capture('home-collectors');
}

async function captureReports({t, press, capture, waitForText}: Driver): Promise<void> {
  await press(t('reports.title'));
  await waitForText(t('reports.summary.open'));
  for (const grouping of ['day', 'month', 'purpose', 'collector', 'mode'] as const) {
    await press(t(`reports.groupings.${grouping}`));
    await capture(`reports-${grouping}`);
  }
  await press(t('common.back'));
}

async function captureEvents({t, press, fill, capture, waitForText}: Driver): Promise<void> {
  await press(t('events.title'));
  await waitForText(t('events.past'));
  await capture('events');
  await press(t('events.edit'));
  await capture('events-edit');
  await press(t('common.back'));
  await press(t('events.startNext'));
  await fill(t('events.target'), '10,50');
  await press(t('common.continue'));
  await capture('events-start-invalid');
  await fill(t('events.name'), 'Navratri');
  await fill(t('events.target'), '2,00,000');
  await press(t('common.continue'));
  await capture('events-start-confirm');
  await press(t('common.notNow'));
  await press(t('common.back'));
  await press(t('common.discard'));
  await press(t('common.back'));
}

async function captureCash({t, press, fill, capture, waitForText}: Driver): Promise<void> {
  await press(t('cash.title'));
  await waitForText(t('cash.totalHeld'));
  await capture('cash');
  await press(/^Rohan Jadhav,/);
  await waitForText('First three weeks');
  await capture('cash-collector');
  await press(t('cash.void'));
  await capture('cash-void');
  await press(t('common.notNow'));
  await press(t('cash.record'));
  await capture('cash-record');
  await fill(t('cash.amount'), '9,00,000');
  await press(t('common.save'));
  await waitForText(t('reasons.HANDOVER_EXCEEDS_BALANCE'));
  await capture('cash-record-refused');
}

async function captureCollectorHome({t, press, capture, waitForText, setOnline}: Driver): Promise<void> {
  await waitForText(t('common.donorCount', {count: 3}));
  await waitForText(t('cash.notHandedOver'));
  await capture('home-collector');
  await press(new RegExp(`^${t('cash.title')},`));
  await waitForText('First three weeks');
  await capture('cash-own');
  await press(t('common.back'));
  await setOnline(false);
  await capture('home-offline');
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
