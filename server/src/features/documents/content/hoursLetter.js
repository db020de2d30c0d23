import {
  formatCount,
  formatLocalDate,
  formatMinutes,
  formatShiftTimes,
  LUNCH_MINUTES,
  LUNCH_THRESHOLD_MINUTES,
  sumNetMinutes,
} from '@respruce/rules';
import { summarizeShifts } from '../hoursLetters.js';

export function listLetterTotals({ from, to, shifts }) {
  const period = [from, to].map((date) => formatLocalDate(date, 'MMM d, yyyy')).join(' – ');
  return [
    { label: 'Period', value: period },
    { label: 'Total time', value: formatMinutes(sumNetMinutes(shifts)) },
    { label: 'Shifts', value: String(shifts.length) },
  ];
}

function describeContact({ contactName, contactTitle }, { legalName, address, email, phone }) {
  const contact = contactName
    ? `${contactName}${contactTitle ? `, ${contactTitle},` : ''}`
    : legalName;
  const channels = [email, phone].filter(Boolean).join(' or ') || address;
  return `${contact} vouches for this record and can be reached at ${channels}.`;
}

export function buildLetterContent({ subjectName, issuer, content }) {
  const { from, to, shifts } = content;
  const { shiftCount, netMinutes, roleTotals } = summarizeShifts(shifts);
  const totalTime = formatMinutes(netMinutes);
  return {
    paragraphs: [
      'To whom it may concern:',
      `This letter confirms that ${subjectName} volunteered with ${issuer.legalName} for ${totalTime}, in ${formatCount(shiftCount, 'shift')} from ${formatLocalDate(from)} through ${formatLocalDate(to)}.`,
      describeContact(content, issuer),
    ],
    tables: [
      {
        heading: 'Totals by role',
        columns: [
          { label: 'Role', widthRatio: 7 },
          { label: 'Shifts', widthRatio: 1.2, align: 'right' },
          { label: 'Net time', widthRatio: 1.8, align: 'right' },
        ],
        rows: roleTotals.map((total) => [
          total.role,
          String(total.shiftCount),
          formatMinutes(total.netMinutes),
        ]),
        totalRow: ['Total', String(shiftCount), totalTime],
      },
      {
        heading: 'Shifts',
        columns: [
          { label: 'Date', widthRatio: 2.1 },
          { label: 'Role', widthRatio: 2.4 },
          { label: 'Time', widthRatio: 2.5 },
          { label: 'Lunch', widthRatio: 1.2, align: 'right' },
          { label: 'Net time', widthRatio: 1.8, align: 'right' },
        ],
        rows: shifts.map((shift) => [
          formatLocalDate(shift.localDate, 'EEE, MMM d, yyyy'),
          shift.role,
          formatShiftTimes(shift),
          shift.lunchMinutes > 0 ? formatMinutes(shift.lunchMinutes) : '–',
          formatMinutes(shift.netMinutes),
        ]),
        totalRow: ['Total', '', '', '', totalTime],
      },
    ],
    notes: [
      `Times are Eastern Time. A shift of ${LUNCH_THRESHOLD_MINUTES / 60} hours or more has ${LUNCH_MINUTES} minutes deducted for lunch. This letter becomes void if a shift in it is later changed.`,
    ],
  };
}
