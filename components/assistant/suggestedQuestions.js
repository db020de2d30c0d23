export const SUGGESTED_QUESTIONS = [
  { text: 'What can I donate?', icon: 'laptop', tint: 'green' },
  { text: 'Where is the nearest drop-off?', icon: 'map-marker-outline', tint: 'blue' },
  { text: 'Is my data wiped?', icon: 'shield-lock-outline', tint: 'copper' },
  { text: 'How do I get a tax receipt?', icon: 'receipt-text-outline', tint: 'violet' },
  { text: 'How do I volunteer?', icon: 'hand-heart-outline', tint: 'green' },
];
