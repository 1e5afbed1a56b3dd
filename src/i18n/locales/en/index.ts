import {backup, erase} from './backup';
import {calendar} from './calendar';
import {charity} from './charity';
import {common, tabs} from './common';
import {dates} from './dates';
import {fasting} from './fasting';
import {goals} from './goals';
import {inputErrors} from './inputErrors';
import {journal} from './journal';
import {prayer} from './prayer';
import {quran} from './quran';
import {about, location, settings} from './settings';
import {errors, firstLaunch} from './startup';
import {today} from './today';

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
  inputErrors,
  journal,
  location,
  prayer,
  quran,
  settings,
  tabs,
  today,
};
