import cash from './cash.json';
import common from './common.json';
import donorImport from './donorImport.json';
import donors from './donors.json';
import events from './events.json';
import history from './history.json';
import home from './home.json';
import members from './members.json';
import newReceipt from './newReceipt.json';
import onboarding from './onboarding.json';
import pending from './pending.json';
import receipt from './receipt.json';
import receiptBook from './receiptBook.json';
import reports from './reports.json';
import settings from './settings.json';
import signIn from './signIn.json';
import sync from './sync.json';
import upgrade from './upgrade.json';
import validation from './validation.json';

export const mr = {
  cash,
  common,
  donorImport,
  donors,
  events,
  history,
  home,
  members,
  newReceipt,
  onboarding,
  pending,
  receipt,
  receiptBook,
  reports,
  settings,
  signIn,
  sync,
  upgrade,
  validation,
};
