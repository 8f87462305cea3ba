import { GB, KB, MB } from './fileSeries';

export type NamedFile = readonly [path: string, size: number, ageInDays: number];

export const PHONE_FILES: readonly NamedFile[] = [
  ['Documents/Report.PDF', 2.4 * MB, 0.03],
  ['Documents/Shopping list.txt', 412, 0.1],
  ['Documents/Home/Lease agreement (signed).pdf', 1.9 * MB, 412],
  ['Documents/Home/Home insurance policy.pdf', 860 * KB, 130],
  ['Documents/Home/Boiler service report.pdf', 310 * KB, 46],
  ['Documents/Home/Kitchen renovation budget.xlsx', 48 * KB, 2.2],
  ['Documents/Personal/Passport scan.jpg', 1.4 * MB, 520],
  ['Documents/Personal/Résumé.docx', 64 * KB, 75],
  ['Documents/Personal/Vaccination record.pdf', 220 * KB, 610],
  ['Documents/Recipes/Crème brûlée.md', 2 * KB, 19],
  ['Documents/Recipes/Sourdough, the slow way.md', 3 * KB, 88],
  ['Documents/Travel/Lisbon itinerary.pdf', 540 * KB, 5.3],
  ['Documents/Travel/Café guide – Łódź.pdf', 3.1 * MB, 240],
  ['Documents/Travel/京都旅行のしおり.pdf', 4.2 * MB, 160],
  ['Documents/Travel/서울 여행 일정.xlsx', 36 * KB, 205],
  ['Documents/Work/年度报告 report 最终版.docx', 1.2 * MB, 33],
  ['Documents/Work/تقرير المبيعات السنوي report.pdf', 2.8 * MB, 27],
  ['Documents/Home/חוזה שכירות דירה.pdf', 980 * KB, 300],
  ['Documents/Work/Отчёт за квартал.xlsx', 150 * KB, 64],
  [
    'Documents/Work/Archive/Customer research/Interviews, second round/Transcripts and summaries/Final report on the customer interviews, with all appendices and the corrections from the last review (version 12, really final).docx',
    7.7 * MB,
    12,
  ],
  ['Documents/Notes.bundle/Contents/notes.json', 18 * KB, 40],
  ['Documents/Projects/weather-station/README.md', 4 * KB, 150],
  ['Documents/Projects/weather-station/main.py', 9 * KB, 148],
  ['Documents/Projects/weather-station/.env', 96, 150],
  ['Pictures/Beach day 🏖.jpg', 3.6 * MB, 1.1],
  ['Pictures/桜と富士山.jpg', 4.4 * MB, 158],
  ['Pictures/غروب الشمس.jpg', 2.9 * MB, 97],
  ['Movies/Wedding speeches 4K.mp4', 3.4 * GB, 260],
  ['Movies/Dolomites drone footage.mov', 1.8 * GB, 190],
  ['Movies/School concert.mp4', 920 * MB, 24],
  ['Movies/Lecture 07 - Linear algebra.mkv', 640 * MB, 110],
  ['Download/photos-backup.zip', 1.3 * GB, 330],
  ['Download/offline-maps-portugal.zip', 410 * MB, 6],
  ['Download/website-export.tar.gz', 86 * MB, 140],
  ['Download/fonts.7z', 12 * MB, 420],
  ['Download/transit-planner-4.2.1.apk', 38 * MB, 58],
  ['Download/podcast-player-2.9.apk', 21 * MB, 280],
  ['Download/Field guide to garden birds.epub', 14 * MB, 3.4],
  ['Download/invoice (1).pdf', 92 * KB, 1.3],
  ['Download/Bank statement.csv', 27 * KB, 0.9],
  ['Download/50% off + free shipping #2.pdf', 380 * KB, 71],
];

export const DRIVE_FILES: readonly NamedFile[] = [
  ['Backups/laptop-backup.zip', 2.6 * GB, 95],
  ['Backups/Insurance report.pdf', 740 * KB, 95],
  ['Presentation/Conference talk.pptx', 24 * MB, 14],
  ['Presentation/Handout.pdf', 1.1 * MB, 14],
];

export const CLOUD_FILES: readonly NamedFile[] = [
  ['Pages/Cover letter.pages', 310 * KB, 21],
  ['Numbers/Household budget.numbers', 520 * KB, 4],
  ['Desktop/Annual report.pdf', 5.2 * MB, 48],
  ['Desktop/Floor plan.png', 1.7 * MB, 130],
];

export const INVOICE_TOPICS = ['Electricity', 'Internet', 'Mobile plan'];

export const TAX_PAPERS = ['Tax return', 'Income statement', 'Donation receipts', 'Tax assessment'];

export const ALBUM_NAMES = [
  'Late Night Piano',
  'Road Trip Mix',
  'Focus',
  'Summer Sessions',
  'Rainy Day Jazz',
  'Morning Run',
];

export const TRACK_TITLES = [
  'First Light',
  'Paper Boats',
  'Slow Train',
  'Harbour',
  'Northbound',
  'Blue Hour',
  'Small Hours',
  'Open Window',
  'Long Way Home',
  'Afterglow',
  'Low Tide',
  'Lanterns',
];
