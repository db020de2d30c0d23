/* global document */
import { addRow } from './repeaters.js';

function copyHours(sourceDay, targetDay) {
  targetDay.querySelector('[data-repeater-rows]').replaceChildren();
  for (const sourceRow of sourceDay.querySelectorAll('[data-repeater-row]')) {
    const sourceInputs = sourceRow.querySelectorAll('input');
    for (const [index, input] of addRow(targetDay).querySelectorAll('input').entries()) {
      input.value = sourceInputs[index].value;
    }
  }
}

for (const editor of document.querySelectorAll('[data-hours-editor]')) {
  const [monday, ...tuesdayToFriday] = [...editor.querySelectorAll('[data-repeater]')].slice(1, 6);
  editor.querySelector('[data-copy-hours]').addEventListener('click', () => {
    for (const day of tuesdayToFriday) copyHours(monday, day);
  });
}
