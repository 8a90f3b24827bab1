import type { Geometry, Position } from 'geojson';
import { feature } from 'topojson-client';

import { type Point, projectCoordinates } from './projection';

const COUNTRY_NAMES = [
  'Armenia',
  'Azerbaijan',
  'Bulgaria',
  'Cyprus',
  'Georgia',
  'Greece',
  'Iran',
  'Iraq',
  'N. Cyprus',
  'Syria',
  'Turkey',
];

/** The atlas draws İstanbul's coast about 2 km to the north-east, which puts Moda in the sea. */
const ATLAS_OFFSET = { lat: 0.008, lng: 0.02 };

function projectPosition([lng = 0, lat = 0]: Position): Point {
  return projectCoordinates({ lat: lat - ATLAS_OFFSET.lat, lng: lng - ATLAS_OFFSET.lng });
}

function listRings(geometry: Geometry): Position[][] {
  if (geometry.type === 'MultiPolygon') return geometry.coordinates.flat();
  return geometry.type === 'Polygon' ? geometry.coordinates : [];
}

/** Resolves to the outlines of Türkiye and its neighbours. The atlas is a separate bundle. */
export async function loadCountryOutlines(): Promise<Point[][]> {
  const { default: atlas } = await import('world-atlas/countries-10m.json');
  return feature(atlas, atlas.objects.countries)
    .features.filter((country) => COUNTRY_NAMES.includes(country.properties.name))
    .flatMap((country) => listRings(country.geometry))
    .map((ring) => ring.map(projectPosition));
}
