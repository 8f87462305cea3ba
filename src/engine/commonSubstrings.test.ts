import { runTaskSynchronously } from '@/lib/task';

import { findCommonSubstrings } from './commonSubstrings';

const CAMERA_NAMES = Array.from({ length: 99 }, (_, index) => `img_${index}.jpg`);

describe('findCommonSubstrings', () => {
  const substrings = runTaskSynchronously(findCommonSubstrings([...CAMERA_NAMES, 'quiz']));

  it('returns the shared prefix and suffix of camera names, anchored', () => {
    expect(substrings).toEqual(expect.arrayContaining(['/img_', '.jpg/']));
  });

  it('leaves out a part that occurs only inside the shared prefix', () => {
    expect(substrings).not.toContain('img');
  });

  it('keeps the single characters of the shared prefix', () => {
    expect(substrings).toContain('m');
  });

  it('leaves out a character of one name in a hundred', () => {
    expect(substrings).not.toContain('q');
  });
});
