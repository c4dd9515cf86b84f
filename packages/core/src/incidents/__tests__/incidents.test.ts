import { findContactLink } from '../contactLink';
import { sortIncidents } from '../sortIncidents';

function buildIncident(priority, day, status = 'open') {
  const timestamp = `2024-07-${day}T08:00:00Z`;
  return { priority, status, createdAt: timestamp, updatedAt: timestamp };
}

it('sorts by urgency, then newest first, with resolved incidents last', () => {
  const expected = [
    buildIncident('critical', 10),
    buildIncident('low', 12),
    buildIncident('low', 11),
    buildIncident('low', 14, 'resolved'),
    buildIncident('critical', 13, 'resolved'),
  ];

  expect(sortIncidents([...expected].reverse())).toEqual(expected);
});

it.each([
  ['Night shift, shift@example.com.', 'mailto:shift@example.com'],
  ['shift@example.com?bcc=other', 'mailto:shift@example.com'],
  ['Gate 2: +44 (0)20 7946 0123', 'tel:+442079460123'],
  ['müller@example.com', undefined],
  ['Ask at gate 2', undefined],
  ['javascript:alert(1)', undefined],
])('links the contact %j to %s', (contact, expectedUrl) => {
  expect(findContactLink(contact)?.url).toBe(expectedUrl);
});
