/** The Feather glyphs offered for a reminder, with their accessible names. */
export const REMINDER_ICONS = [
  { name: 'Bell', value: 'bell' },
  { name: 'Heart', value: 'heart' },
  { name: 'Exercise', value: 'activity' },
  { name: 'Water', value: 'droplet' },
  { name: 'Payment', value: 'credit-card' },
  { name: 'House', value: 'home' },
  { name: 'Briefcase', value: 'briefcase' },
  { name: 'Book', value: 'book-open' },
  { name: 'Shopping', value: 'shopping-cart' },
  { name: 'Phone', value: 'phone' },
  { name: 'Gift', value: 'gift' },
  { name: 'Delivery', value: 'truck' },
  { name: 'Repair', value: 'tool' },
  { name: 'Star', value: 'star' },
] as const;
