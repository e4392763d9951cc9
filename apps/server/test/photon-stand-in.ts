import { serveOnLoopback } from './loopback';

/** Answers as Photon does: GeoJSON, longitude first, with no formatted address and no zone. */
export async function startPhoton() {
  const asked: string[] = [];
  const feature = (coordinates: number[], properties: object) => ({
    type: 'Feature',
    geometry: { type: 'Point', coordinates },
    properties,
  });
  const server = await serveOnLoopback((request, response) => {
    const text = new URL(request.url!, 'http://photon').searchParams.get('q')!;
    asked.push(text);
    if (text === 'fail') return response.writeHead(500).end();
    const features = [
      feature([4.83, 45.77], {
        name: 'La Soierie',
        housenumber: '21',
        street: 'quai des Fileuses',
        postcode: '69001',
        city: 'Lyon',
        countrycode: 'FR',
        type: 'house',
      }),
      feature([-112.19, 33.54], {
        name: 'Glendale',
        state: 'Arizona',
        countrycode: 'US',
        type: 'city',
      }),
    ];
    response
      .writeHead(200, { 'content-type': 'application/json' })
      .end(JSON.stringify({ type: 'FeatureCollection', features }));
  });
  return { ...server, asked };
}
