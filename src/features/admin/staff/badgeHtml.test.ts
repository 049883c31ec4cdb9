import { buildBadgeHtml } from './badgeHtml';

const badge = { id: 'staff-1', name: 'Dana', badgeToken: 'token', imageUri: 'data:image/png;base64,AA+/=' };

test('the page holds the QR code', () => {
  expect(buildBadgeHtml(badge, 'Maple')).toContain('src="data:image/png;base64,AA+/="');
});

test('markup in the staff name stays text', () => {
  expect(buildBadgeHtml({ ...badge, name: '<b>Zoë</b>' }, 'Maple')).toContain(
    '<h1>&#60;b&#62;Zoë&#60;/b&#62;</h1>',
  );
});

test('markup in the location name stays text', () => {
  expect(buildBadgeHtml(badge, 'Suds & <Pups>')).toContain('<p>Suds &#38; &#60;Pups&#62;</p>');
});
