import {
  disableLocation,
  refreshLocation,
} from '../../../src/store/settings/locationThunks';
import {createTestStore} from '../../support/createTestServices';

const LAHORE = {
  locationEnabled: true,
  city: 'Lahore',
  country: 'Pakistan',
  countryCode: 'PK',
};
const LOCATION_OFF = {
  locationEnabled: false,
  city: null,
  country: null,
  countryCode: null,
};

async function refreshWith(settings, positionResult) {
  const {store, repository, locationProvider} = await createTestStore({
    settings,
  });
  locationProvider.result = positionResult;
  const problem = await store.dispatch(refreshLocation());
  return {
    problem,
    repository,
    settings: repository.readCollection('settings')[0],
  };
}

function buildPosition(latitude, longitude) {
  return {status: 'located', coordinates: {latitude, longitude}};
}

it('stores the city and country of the position', async () => {
  expect(
    await refreshWith(LOCATION_OFF, buildPosition(31.52, 74.36)),
  ).toMatchObject({problem: null, settings: LAHORE});
});

it('stores no coordinate', async () => {
  const {repository} = await refreshWith(
    LOCATION_OFF,
    buildPosition(31.52, 74.36),
  );

  expect(JSON.stringify(repository.readAllRecords())).not.toMatch(
    /31\.5|74\.3/,
  );
});

it('replaces the stored city after a move', async () => {
  expect(await refreshWith(LAHORE, buildPosition(30.04, 31.24))).toMatchObject({
    settings: {city: 'Cairo', country: 'Egypt', countryCode: 'EG'},
  });
});

it('clears the city and country when the permission is denied', async () => {
  expect(await refreshWith(LAHORE, {status: 'denied'})).toMatchObject({
    problem: 'denied',
    settings: LOCATION_OFF,
  });
});

it.each(['timeout', 'unavailable'])(
  'keeps the stored city when the result is %s',
  async status => {
    expect(await refreshWith(LAHORE, {status})).toMatchObject({
      problem: status,
      settings: LAHORE,
    });
  },
);

it('stays off when the first request times out', async () => {
  expect(await refreshWith(LOCATION_OFF, {status: 'timeout'})).toMatchObject({
    settings: LOCATION_OFF,
  });
});

it('keeps the stored city in the middle of the Pacific', async () => {
  expect(await refreshWith(LAHORE, buildPosition(-40, -130))).toMatchObject({
    problem: 'noCity',
    settings: LAHORE,
  });
});

it("keeps the stored city in the same country's Cholistan desert", async () => {
  expect(await refreshWith(LAHORE, buildPosition(28.6, 71.6))).toMatchObject({
    problem: 'noCity',
    settings: LAHORE,
  });
});

it("stores the country only in another country's desert", async () => {
  expect(await refreshWith(LAHORE, buildPosition(23.5, 46))).toMatchObject({
    problem: 'noCity',
    settings: {city: null, country: 'Saudi Arabia', countryCode: 'SA'},
  });
});

it('clears the city and country when location is turned off', async () => {
  const {store, repository} = await createTestStore({settings: LAHORE});

  store.dispatch(disableLocation());

  expect(repository.readCollection('settings')).toMatchObject([LOCATION_OFF]);
});
