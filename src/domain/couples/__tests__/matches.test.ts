import { deriveMatches } from '../matches';

const buildLike = (userId: string, dishId: string, at: number) => ({ userId, dishId, at, liked: true });
const buildSkip = (userId: string, dishId: string, at: number) => ({ userId, dishId, at, liked: false });

describe('deriveMatches', () => {
  it('matches a dish at the time of its second like', () => {
    const swipes = [buildLike('guest', 'musaka', 20), buildLike('host', 'musaka', 10)];

    expect(deriveMatches(swipes)).toEqual([{ dishId: 'musaka', matchedAt: 20 }]);
  });

  it('does not match a like with a skip', () => {
    expect(deriveMatches([buildLike('host', 'musaka', 10), buildSkip('guest', 'musaka', 20)])).toEqual([]);
  });

  it('does not match likes of different dishes', () => {
    expect(deriveMatches([buildLike('host', 'musaka', 10), buildLike('guest', 'tarator', 20)])).toEqual([]);
  });

  it('does not match two likes from one partner', () => {
    expect(deriveMatches([buildLike('host', 'musaka', 10), buildLike('host', 'musaka', 20)])).toEqual([]);
  });

  it('lists the oldest match first', () => {
    const swipes = [
      buildLike('host', 'musaka', 10),
      buildLike('host', 'tarator', 20),
      buildLike('guest', 'tarator', 30),
      buildLike('guest', 'musaka', 40),
    ];

    expect(deriveMatches(swipes).map((match) => match.dishId)).toEqual(['tarator', 'musaka']);
  });

  it('orders simultaneous matches by dish id', () => {
    const swipes = [
      buildLike('host', 'tarator', 10),
      buildLike('guest', 'musaka', 10),
      buildLike('guest', 'tarator', 20),
      buildLike('host', 'musaka', 20),
    ];

    expect(deriveMatches(swipes).map((match) => match.dishId)).toEqual(['musaka', 'tarator']);
  });
});
