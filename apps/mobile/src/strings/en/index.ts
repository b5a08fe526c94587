import { common } from './common';
import { disputes } from './disputes';
import { driving } from './driving';
import { formats } from './formats';
import { scores } from './scores';
import { home } from './home';
import { permissions } from './permissions';
import { signIn } from './signIn';
import { trips } from './trips';
import { tripDetail } from './tripDetail';
import { challenges } from './challenges';
import { coaching } from './coaching';
import { dataExport } from './dataExport';
import { fleet } from './fleet';
import { privacy } from './privacy';
import { forms } from './forms';
import { profile } from './profile';
import { scoringRules } from './scoringRules';
import { stats } from './stats';
import { vehicles } from './vehicles';
import { health } from './health';
import { workingHours } from './workingHours';
import { notifications } from './notifications';

/** Every word that the app shows. */
export const en = {
  common,
  disputes,
  driving,
  formats,
  notifications,
  scores,
  home,
  permissions,
  signIn,
  trips,
  tripDetail,
  challenges,
  coaching,
  dataExport,
  fleet,
  privacy,
  forms,
  profile,
  scoringRules,
  stats,
  vehicles,
  health,
  workingHours,
} as const;
