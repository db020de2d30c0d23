import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createLocation, createPlaceRating } from '../factories/locations.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();

describe('GET /locations', () => {
  it('leaves out inactive locations', async () => {
    await createLocation(server, { name: 'Live site' });
    await createLocation(server, { name: 'Draft site', active: false });

    const { body } = await server.api.get('/locations').expect(200);

    expect(body.items).toMatchObject([{ name: 'Live site' }]);
  });

  it("includes each location's rating", async () => {
    await createLocation(server, { placeId: 'place-1' });
    await createPlaceRating(server, { placeId: 'place-1', rating: 4.5, count: 20 });

    const { body } = await server.api.get('/locations').expect(200);

    expect(body.items).toMatchObject([{ rating: 4.5, ratingCount: 20 }]);
  });
});

describe('GET /locations/:id/rating', () => {
  it('returns the 5 newest reviews', async () => {
    const { id } = await createLocation(server, { placeId: 'place-1' });
    const reviews = [1, 2, 3, 4, 5, 6].map((day) => ({
      author: 'Sam',
      rating: 5,
      text: `Day ${day}`,
      time: `2027-01-0${day}T12:00:00Z`,
    }));
    await createPlaceRating(server, { placeId: 'place-1', reviews });

    const { body } = await server.api.get(`/locations/${id}/rating`).expect(200);

    expect(body.reviews.map(({ text }) => text)).toEqual([
      'Day 6',
      'Day 5',
      'Day 4',
      'Day 3',
      'Day 2',
    ]);
  });

  it('is empty for a location with no imported rating', async () => {
    const { id } = await createLocation(server);

    const { body } = await server.api.get(`/locations/${id}/rating`).expect(200);

    expect(body).toMatchObject({ rating: null, count: 0, reviews: [] });
  });

  it('is not found for an unknown location', async () => {
    const { body } = await server.api.get(`/locations/${randomUUID()}/rating`);

    expect(body).toMatchObject({ status: 404, code: 'not_found' });
  });
});
