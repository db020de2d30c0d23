import { describe, expect, it } from 'vitest';
import { findLocalityInText } from '../../src/features/geo/findLocalityInText.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();

describe('findLocalityInText', () => {
  it.each([
    ['Where can I drop off near Bangor?', 'Bangor'],
    ['is the south portland site open', 'South Portland'],
    ['anything close to 04769?', 'Presque Isle'],
    ['I live in Ft. Kent', 'Fort Kent'],
    ['Is there a site in Gray?', 'Gray'],
  ])('finds the town in "%s"', async (text, expectedName) => {
    expect(await findLocalityInText(server, text)).toMatchObject({ name: expectedName });
  });

  it.each(['I hope you take my gray laptop', 'Do you take printers?', ''])(
    'finds no town in "%s"',
    async (text) => {
      expect(await findLocalityInText(server, text)).toBeNull();
    },
  );
});
