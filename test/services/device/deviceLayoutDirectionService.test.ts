import {I18nManager} from 'react-native';
import {deviceLayoutDirectionService} from '../../../src/services/device/deviceLayoutDirectionService';

const allowRTL = jest.spyOn(I18nManager, 'allowRTL');
const forceRTL = jest.spyOn(I18nManager, 'forceRTL');

it('forces right-to-left on any device', () => {
  deviceLayoutDirectionService.setDirection('rtl');

  expect(allowRTL).toHaveBeenLastCalledWith(true);
  expect(forceRTL).toHaveBeenLastCalledWith(true);
});

it('keeps left-to-right on a right-to-left device', () => {
  deviceLayoutDirectionService.setDirection('ltr');

  expect(allowRTL).toHaveBeenLastCalledWith(false);
  expect(forceRTL).toHaveBeenLastCalledWith(false);
});
