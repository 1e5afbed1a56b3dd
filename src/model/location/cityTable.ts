/**
 * The table is one string, so importing it allocates no rows. Each line holds
 * one country's cities in one latitude band (the latitude rounded down):
 *
 *   band|countryCode|isCountryDisputed;city;city;...
 *
 * A city is `name|latitude - band|longitude|population`, with degrees in
 * hundredths and the population in thousands.
 */
import cityTableText from '../../assets/places/cities.json';
import type {Coordinates} from './coordinates';

export interface City extends Coordinates {
  name: string;
  countryCode: string;
  isCountryDisputed: boolean;
  populationInThousands: number;
}

function parseTableLine(line: string): City[] {
  const [header, ...rows] = line.split(';');
  const [band, countryCode, disputedFlag] = header.split('|');
  return rows.map(row => {
    const [name, latitudeOffset, longitude, population] = row.split('|');
    return {
      name,
      countryCode,
      isCountryDisputed: disputedFlag === '1',
      latitude: Number(band) + Number(latitudeOffset) / 100,
      longitude: Number(longitude) / 100,
      populationInThousands: Number(population),
    };
  });
}

/** Parses only the bands that overlap `minLatitude` to `maxLatitude`. */
export function readCities(minLatitude: number, maxLatitude: number): City[] {
  return cityTableText
    .split('\n')
    .filter(line => {
      const band = parseInt(line, 10);
      return band >= Math.floor(minLatitude) && band <= maxLatitude;
    })
    .flatMap(parseTableLine);
}
