import { renderJpeg, renderPdf } from '../render-files.js';
import type { DemoCompany, PersonKey } from './company.js';

type TeamKey = keyof DemoCompany['teamIds'];

export interface DemoDocument {
  name: string;
  owner: PersonKey;
  /** The day of the latest version, relative to today. */
  dayOffset: number;
  /** Who uploaded each version after the first. */
  editors?: PersonKey[];
  sharedTeam?: TeamKey;
  renderContent: (version: number) => Promise<Uint8Array>;
}

export interface DemoContents {
  folders?: DemoFolder[];
  documents?: DemoDocument[];
}

interface DemoFolder extends DemoContents {
  name: string;
  owner: PersonKey;
  team?: TeamKey;
}

function definePdf(title: string, ...lines: string[]): DemoDocument['renderContent'] {
  return (version) => renderPdf(title, [`Norfield Services, revision ${version}`, '', ...lines]);
}

function defineText(...lines: string[]): DemoDocument['renderContent'] {
  return () => Promise.resolve(Buffer.from(lines.join('\n')));
}

function renderPlantRoomPhoto(): Promise<Uint8Array> {
  return renderJpeg(`
    <svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1200">
      <rect width="1600" height="1200" fill="#d8dbe0"/>
      <rect y="960" width="1600" height="240" fill="#7d828c"/>
      <g fill="none" stroke-width="44" stroke-linejoin="round">
        <path d="M400 380V160h1200" stroke="#b8452f"/>
        <path d="M600 380V270h560v150" stroke="#2f66b8"/>
      </g>
      <rect x="260" y="380" width="480" height="640" rx="24" fill="#f7f8fa"/>
      <rect x="330" y="460" width="340" height="130" rx="12" fill="#23262e"/>
      <rect x="1000" y="400" width="320" height="620" rx="150" fill="#aab0ba"/>
      <circle cx="500" cy="760" r="80" fill="#fff" stroke="#23262e" stroke-width="12"/>
      <path d="M500 760l44-44" stroke="#b8452f" stroke-width="10"/>
    </svg>`);
}

const HARBOUR_HOUSE_REPORTS = Array.from({ length: 12 }, (_value, index): DemoDocument => ({
  name: `service-visit-${index + 1}.pdf`,
  owner: index % 2 === 0 ? 'jon' : 'tomas',
  dayOffset: (index - 12) * 30,
  renderContent: definePdf(
    `Harbour House, visit ${index + 1}`,
    'Burner cleaned and tested',
    'Flue gases: within limits',
  ),
}));

const SITE_PLANS: DemoFolder = {
  name: 'Site plans',
  owner: 'maya',
  folders: [
    { name: 'Harbour House', owner: 'jon', documents: HARBOUR_HOUSE_REPORTS },
    {
      name: 'Tenders',
      owner: 'maya',
      team: 'field',
      documents: ['Elm Street Dental', 'Pine Bakery', 'The Granary', 'Riverside School'].map(
        (customer, index) => ({
          name: `Tender – ${customer}.pdf`,
          owner: 'maya',
          dayOffset: -3 - index * 8,
          sharedTeam: index === 0 ? 'office' : undefined,
          renderContent: definePdf(
            `Tender for ${customer}`,
            'Two service visits a year',
            'Call-outs within four hours',
          ),
        }),
      ),
    },
  ],
  documents: [
    {
      name: 'plan.pdf',
      owner: 'maya',
      dayOffset: 0,
      editors: ['jon'],
      renderContent: definePdf(
        'Harbour House site plan',
        'Plant room: basement, door B2',
        'Gas shut-off: north wall',
        'Parking: loading bay, 30 minutes',
      ),
    },
    {
      name: 'parts-list.csv',
      owner: 'priya',
      dayOffset: -1,
      renderContent: defineText(
        'Part,Quantity',
        'Pressure gauge,2',
        'Relief valve,4',
        'Air filter,24',
      ),
    },
    { name: 'plant-room.jpg', owner: 'jon', dayOffset: -2, renderContent: renderPlantRoomPhoto },
    {
      name: 'method-statement.txt',
      owner: 'jon',
      dayOffset: -6,
      renderContent: defineText(
        '1. Isolate gas and power.',
        '2. Drain the circuit.',
        '3. Replace the valve and test.',
      ),
    },
    {
      name: 'risk-assessment.pdf',
      owner: 'ewa',
      dayOffset: -27,
      editors: ['ewa', 'maya', 'tomas', 'ewa'],
      renderContent: definePdf(
        'Risk assessment',
        'Hot surfaces: wear gloves',
        'Confined space: work in pairs',
      ),
    },
  ],
};

export const NORFIELD_LIBRARY: DemoContents = {
  folders: [
    {
      name: 'Operations',
      owner: 'maya',
      folders: [SITE_PLANS],
      documents: [
        {
          name: 'On-call rota.pdf',
          owner: 'maya',
          dayOffset: -4,
          editors: ['priya', 'maya'],
          sharedTeam: 'field',
          renderContent: definePdf('On-call rota', 'Week 1: Jon', 'Week 2: Ewa', 'Week 3: Tomás'),
        },
      ],
    },
    {
      name: 'Policies',
      owner: 'anna',
      documents: [
        {
          name: 'Expense policy.pdf',
          owner: 'anna',
          dayOffset: -40,
          editors: ['anna'],
          renderContent: definePdf(
            'Expense policy',
            'Claim within 30 days',
            'Attach a receipt to every claim',
          ),
        },
        {
          name: 'Vehicle policy.pdf',
          owner: 'anna',
          dayOffset: -75,
          renderContent: definePdf(
            'Vehicle policy',
            'Book before you drive',
            'Refuel below a quarter tank',
          ),
        },
      ],
    },
    {
      name: 'Finance',
      owner: 'priya',
      team: 'office',
      documents: [
        {
          name: 'Price list.pdf',
          owner: 'sofia',
          dayOffset: -2,
          sharedTeam: 'field',
          renderContent: definePdf('Price list', 'Call-out: €85', 'Annual boiler service: €140'),
        },
        {
          name: 'Budget.csv',
          owner: 'priya',
          dayOffset: -9,
          renderContent: defineText('Area,Amount', 'Parts,48000', 'Fleet,21000'),
        },
      ],
    },
    { name: 'Training', owner: 'anna' },
  ],
  documents: [
    {
      name: 'Staff handbook.pdf',
      owner: 'anna',
      dayOffset: -12,
      editors: ['priya', 'anna'],
      renderContent: definePdf(
        'Staff handbook',
        'Office hours: 08:00 to 17:00',
        'Holiday: 28 days a year',
      ),
    },
    {
      name: 'Emergency contacts.pdf',
      owner: 'liam',
      dayOffset: -20,
      renderContent: definePdf(
        'Emergency contacts',
        'Duty manager: Maya Okafor',
        'First aider: Sofia Marchetti',
      ),
    },
  ],
};
