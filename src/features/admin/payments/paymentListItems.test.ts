import { buildPaymentDetails } from '@/testing/fixtures';

import { buildListItems } from './paymentListItems';

const morning = buildPaymentDetails({ id: 'morning', createdAt: '2027-01-11T14:00:00Z' });
const previousEvening = buildPaymentDetails({ id: 'evening', createdAt: '2027-01-11T01:00:00Z' });

test("payments are grouped by the location's day", () => {
  const items = buildListItems([morning, previousEvening], 'America/New_York');

  expect(items.map(({ key }) => key)).toEqual(['2027-01-11', 'morning', '2027-01-10', 'evening']);
});
