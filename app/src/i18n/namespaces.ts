import * as account from './account';
import * as analysis from './analysis';
import * as common from './common';
import * as countdowns from './countdowns';
import * as home from './home';
import * as results from './results';
import * as scan from './scan';
import * as settings from './settings';
import * as shell from './shell';
import * as simulation from './simulation';
import * as standing from './standing';
import * as subjects from './subjects';
import * as transfer from './transfer';
import * as universities from './universities';

export const NAMESPACES = {
  common,
  account,
  analysis,
  countdowns,
  home,
  results,
  scan,
  settings,
  shell,
  simulation,
  standing,
  subjects,
  transfer,
  universities,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Name in keyof typeof NAMESPACES]: (typeof NAMESPACES)[Name]['ja'] };
  }
}
