import {backup, erase} from './backup';
import {calendar} from './calendar';
import {charity} from './charity';
import {common, tabs} from './common';
import {dates} from './dates';
import {fasting} from './fasting';
import {goals} from './goals';
import {journal} from './journal';
import {prayer} from './prayer';
import {quran} from './quran';
import {about, location, settings} from './settings';
import {errors, firstLaunch} from './startup';
import {today} from './today';
import {validation} from './validation';

export default {
  about,
  backup,
  calendar,
  charity,
  common,
  dates,
  erase,
  errors,
  fasting,
  firstLaunch,
  goals,
  journal,
  location,
  prayer,
  quran,
  settings,
  tabs,
  today,
  validation,
};
