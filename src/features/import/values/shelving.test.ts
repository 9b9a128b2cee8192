import { readShelving } from './shelving';

describe('readShelving', () => {
  it.each([
    ['READ', 'finished'],
    ['Currently Reading', 'reading'],
    ['to_read', 'want'],
    ['DNF', 'dnf'],
    ['dnf-2024', 'dnf'],
    ['Did not finish', 'dnf'],
    ['couldn-t-finish', 'dnf'],
    ['gave-up-on', 'dnf'],
    ['abandoned-books', 'dnf'],
    ['unable-to-finish', 'dnf'],
    ['nicht-beendet', 'dnf'],
    ['unfinished', 'dnf'],
  ])('reads %s as %s', (statusCell, status) => {
    expect(readShelving(statusCell, statusCell)).toEqual({ status, shelfNames: [] });
  });

  it('makes a shelf of an unknown status', () => {
    expect(readShelving('on-hold', '')).toEqual({ status: null, shelfNames: ['on-hold'] });
  });

  it('keeps a shelf that only resembles a status', () => {
    expect(readShelving('read', 'abandoned-places').shelfNames).toEqual(['abandoned-places']);
  });

  it('takes the status from the shelves when the status cell is empty', () => {
    expect(readShelving('', 'sea, to-read')).toEqual({ status: 'want', shelfNames: ['sea'] });
  });
});
