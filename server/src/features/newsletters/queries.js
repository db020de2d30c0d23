const MAX_LISTED_ISSUE_COUNT = 300;

export function listNewsletters({ database }) {
  return database('newsletters')
    .orderBy('issueDate', 'desc')
    .orderBy('id', 'desc')
    .limit(MAX_LISTED_ISSUE_COUNT);
}

export function findNewsletter({ database }, id) {
  return database('newsletters').where({ id }).first();
}
