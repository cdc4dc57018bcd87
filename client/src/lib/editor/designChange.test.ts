import { getDesign, getOccasion, getSuggestedTitle } from '@/lib/catalog';

import { getDesignChanges } from './designChange';

const barbecue = { occasionId: 'barbecue', designId: 'barbecue-dusk' };

describe('getDesignChanges', () => {
  it('keeps a title that the host wrote', () => {
    expect(getDesignChanges({ ...barbecue, title: 'Our party' }, getDesign('diwali-lamps'))).toEqual({
      occasionId: 'diwali',
      designId: 'diwali-lamps',
      title: 'Our party',
    });
  });

  it('replaces the default title of the previous occasion', () => {
    const title = getSuggestedTitle(getOccasion('barbecue'));
    expect(getDesignChanges({ ...barbecue, title }, getDesign('diwali-lamps')).title).toBe(
      getSuggestedTitle(getOccasion('diwali')),
    );
  });
});
