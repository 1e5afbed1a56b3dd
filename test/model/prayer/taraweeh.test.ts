import {isTaraweehOffered} from '../../../src/model/prayer/taraweeh';

const DISABLED = {hijriOffset: 0, taraweehEnabled: false};

it('offers Taraweeh in Ramadan', () => {
  expect(isTaraweehOffered('2027-02-08', {}, DISABLED)).toBe(true);
});

it('hides Taraweeh outside Ramadan', () => {
  expect(isTaraweehOffered('2027-03-09', {}, DISABLED)).toBe(false);
});

it('follows the Hijri offset', () => {
  const settings = {hijriOffset: -1, taraweehEnabled: false};

  expect(isTaraweehOffered('2027-03-09', {}, settings)).toBe(true);
});

it('offers Taraweeh outside Ramadan when it is turned on', () => {
  const settings = {hijriOffset: 0, taraweehEnabled: true};

  expect(isTaraweehOffered('2027-03-09', {}, settings)).toBe(true);
});

it('keeps a logged Taraweeh editable after it is turned off', () => {
  const statuses = {taraweeh: 'on_time'};

  expect(isTaraweehOffered('2027-03-09', statuses, DISABLED)).toBe(true);
});
