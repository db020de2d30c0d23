import { Router } from 'express';
import { requireRecord } from '../../http/problems.js';
import { findLocation, findPlaceRating, getActiveLocationsJson } from './queries.js';

const MAX_REVIEW_COUNT = 5;
const EMPTY_RATING = { placeId: null, rating: null, count: 0, reviews: [], fetchedAt: null };

function getNewestReviews(reviews) {
  return reviews
    .toSorted((first, second) => Date.parse(second.time) - Date.parse(first.time))
    .slice(0, MAX_REVIEW_COUNT);
}

export function createLocationRouter(context) {
  const router = Router();

  router.get('/locations', async (_request, response) => {
    response.type('json').send(`{"items":${await getActiveLocationsJson(context)}}`);
  });

  router.get('/locations/:id/rating', async (request, response) => {
    const { id } = request.params;
    const location = requireRecord(await findLocation(context, id), `location ${id}`);
    const rating = (await findPlaceRating(context, location.placeId)) ?? EMPTY_RATING;
    response.json({ ...rating, reviews: getNewestReviews(rating.reviews) });
  });

  return router;
}
