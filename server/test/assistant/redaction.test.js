import { redactPersonalData } from '@respruce/rules';
import { expect, it } from 'vitest';

it.each([
  ['Resend it to Jo.Cyr+tax@example.org.', 'Resend it to ….'],
  ['Call (207) 555-0142 please', 'Call … please'],
  ['1-207-555-0142 or 2075550142 or 207.555.0142', '… or … or …'],
  ['555-0142 or +44 20 7946 0958', '… or …'],
  ['I live at 120 Congress St, Apt 4B, Portland ME 04101', 'I live at …, Portland ME 04101'],
  ['pickup at 7 old county road in Saco?', 'pickup at … in Saco?'],
  ['15 Pine Drive Bangor', '… Bangor'],
  ['1450 US Route 1, Freeport', '…, Freeport'],
  ['PO Box 12, Machias 04654-0012', '…, Machias 04654-0012'],
  ['near 43.66147, -70.25533', 'near …, …'],
])('removes the personal data from "%s"', (question, expectedText) => {
  expect(redactPersonalData(question)).toBe(expectedText);
});

it.each([
  'Do you wipe 1 external hard drive?',
  'I have 3 laptops in Portland, 04101',
  'Are you open on 2027-01-18 at 4:30?',
  'Is a 27" monitor from 2009 okay?',
])('leaves "%s" unchanged', (question) => {
  expect(redactPersonalData(question)).toBe(question);
});
