import {openMoreScreen, renderApp} from '../../support/renderApp';

/** Launches the app with `options`, opens Settings and returns the services. */
export async function openSettings(options?) {
  const services = await renderApp(options);
  await openMoreScreen('settings');
  return services;
}
