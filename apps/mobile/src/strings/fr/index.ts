import type { Catalogue } from '../Catalogue';
import { challenges } from './challenges';
import { coaching } from './coaching';
import { common } from './common';
import { dataExport } from './dataExport';
import { disputes } from './disputes';
import { driving } from './driving';
import { fleet } from './fleet';
import { formats } from './formats';
import { forms } from './forms';
import { health } from './health';
import { help } from './help';
import { home } from './home';
import { mileage } from './mileage';
import { notifications } from './notifications';
import { ownDisputes } from './ownDisputes';
import { permissions } from './permissions';
import { privacy } from './privacy';
import { profile } from './profile';
import { progress } from './progress';
import { refusals } from './refusals';
import { scores } from './scores';
import { scoringRules } from './scoringRules';
import { signIn } from './signIn';
import { stats } from './stats';
import { tripDetail } from './tripDetail';
import { trips } from './trips';
import { vehicles } from './vehicles';
import { workingHours } from './workingHours';

export const fr: Catalogue = {
  challenges,
  coaching,
  common,
  dataExport,
  disputes,
  driving,
  fleet,
  formats,
  forms,
  health,
  help,
  home,
  mileage,
  notifications,
  ownDisputes,
  permissions,
  privacy,
  profile,
  progress,
  refusals,
  scores,
  scoringRules,
  signIn,
  stats,
  tripDetail,
  trips,
  vehicles,
  workingHours,
};
