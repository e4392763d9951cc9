import { serveOnLoopback } from '../../apps/server/test/loopback';

export const TILE_COLOUR = [30, 140, 90];

/** A vector tile, as protobuf: one layer, "land", with one square that covers it. */
const TILE = Buffer.from(
  '1a1f78020a046c616e6412121803220e0900001a804000008040ff3f000f288020',
  'hex',
);

/** Serves a style and vector tiles, as OpenFreeMap does. */
export async function startTiles() {
  const asked: string[] = [];
  const server = await serveOnLoopback((request, response) => {
    asked.push(request.url!);
    const style = {
      version: 8,
      sources: { world: { type: 'vector', tiles: [`${server.url}/{z}/{x}/{y}.pbf`] } },
      layers: [
        {
          id: 'land',
          type: 'fill',
          source: 'world',
          'source-layer': 'land',
          paint: { 'fill-color': `rgb(${TILE_COLOUR})` },
        },
      ],
    };
    response
      .writeHead(200, { 'access-control-allow-origin': '*' })
      .end(request.url === '/style' ? JSON.stringify(style) : TILE);
  });
  return { ...server, asked };
}
