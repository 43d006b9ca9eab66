import type { Phone } from './Phone';

/** Starts a timer of the default 30 minutes from Home. */
export async function startTimer(phone: Phone, note: string): Promise<void> {
  await phone.pressButton('Safety Timer');
  await phone.page.getByRole('textbox', { name: 'Where will you be?' }).fill(note);
  await phone.pressButton('Start timer');
}
