import sharp from 'sharp';
import { drawCard } from '../../dev/cards/draw-card';
import { HOST_PATHS } from '../../dev/host/protocol';
import { STANDARD_OFFER, startPlannedApp } from '../support/driver';
import { expectFigure } from './support/figures';
import { test as baseTest, expect } from './support/fixture';
import {
  completeOnboarding,
  planDay,
  startSession,
  takeOffer,
  tapBubbleButton,
  tapButton,
} from './support/flows';
import { listAxeViolations } from './support/list-axe-violations';
import type { Drive } from './support/open-test-drive';

const test = baseTest.extend<{ idleDrive: Drive; capturingDrive: Drive }>({
  idleDrive: async ({ openDrive }, use) => use(await openDrive({ seed: startPlannedApp() })),
  async capturingDrive({ idleDrive }, use) {
    await startSession(idleDrive);
    await use(idleDrive);
  },
});

test('a new user gets from the first launch to a recorded trip', async ({ openDrive }) => {
  const drive = await openDrive({ permissions: { overlay: 'denied', capture: 'ask', notifications: 'ask' } });
  await completeOnboarding(drive);
  await planDay(drive);

  await tapButton(drive, 'Iniciar turno');
  await tapButton(drive, 'Abrir ajustes');
  await drive.phone.getByRole('switch', { name: 'Sobre otras apps' }).check();
  await drive.returnToApp();
  await tapButton(drive, 'Aceptar y continuar');
  await drive.answerPrompt('allow');
  await drive.answerPrompt('allow');
  await drive.showSampleCard('good');
  await expect(drive.bubble).toContainText(/Conviene.*\$76.*\$6\.33.*\$182\.40/);
  await tapBubbleButton(drive, 'took');

  await expectFigure(drive, 'Te faltan', '$1,124');
});

test('a screenshot of a card gives a verdict', async ({ capturingDrive: drive }) => {
  const { svg } = drawCard({ offer: STANDARD_OFFER, country: 'MX', colorScheme: 'dark', widthPx: 720 });

  await drive.pickScreenshot(await sharp(Buffer.from(svg)).png().toBuffer());

  await expect(drive.bubble).toContainText(/Conviene.*\$76/, { timeout: 120_000 });
});

test('a text file dropped on the app is refused', async ({ idleDrive: drive }) => {
  await drive.app.locator('body').evaluate((body) => {
    const dataTransfer = new DataTransfer();
    dataTransfer.items.add(new File(['plain text'], 'notes.txt'));
    body.dispatchEvent(new DragEvent('drop', { dataTransfer, bubbles: true }));
  });

  await expect(drive.panel).toContainText('El archivo no es una imagen');
});

test('a cut-off card gives no verdict', async ({ capturingDrive: drive }) => {
  await drive.showSampleCard('cutOff');

  await expect(drive.bubble).toHaveText('No se pudo leer la oferta');
});

test('a black screen is reported on the bubble', async ({ capturingDrive: drive }) => {
  await drive.panel.getByRole('button', { name: 'Oculta' }).click();

  await expect(drive.bubble).toHaveText('No se puede ver la pantalla');
});

test('a typed number that no card could show is refused', async ({ idleDrive: drive }) => {
  await drive.showTypedCard({ tripMin: 0 });

  await expect(drive.panel.getByRole('alert')).toContainText('Viaje min: escribe un número de 1 a 999');
});

test('the same card, sent twice, gives two offers', async ({ capturingDrive: drive }) => {
  await takeOffer(drive);
  await takeOffer(drive);

  await expectFigure(drive, 'Llevas libres', '$152');
});

test('a verdict closes after 20 s', async ({ capturingDrive: drive }) => {
  await drive.showSampleCard('poor', 'b');
  await expect(drive.bubble).toContainText('Mejor espera');

  await drive.panel.getByRole('button', { name: '+20 s' }).click();

  await expect(drive.bubble).toHaveText('Faltan$1,200');
});

test('dragging moves the bubble and does not expand it', async ({ capturingDrive: drive }) => {
  await drive.bubble.dragTo(drive.phone, { targetPosition: { x: 20, y: 400 } });

  await expect(drive.bubble).toHaveCSS('left', '0px');
  await expect(drive.bubble).toHaveText('Faltan$1,200');
});

test('a session that the lock screen paused can be resumed', async ({ capturingDrive: drive }) => {
  await drive.setLocked(true);
  await expect(drive.panel).toContainText('Turno en pausa');
  await expect(drive.bubble).toBeHidden();

  await drive.setLocked(false);
  await tapButton(drive, 'Reanudar');

  await expect(drive.bubble).toBeVisible();
});

test("the notification's Stop ends the session", async ({ capturingDrive: drive }) => {
  await drive.panel.getByRole('button', { name: 'Terminar' }).click();

  await expect(drive.app.getByRole('button', { name: 'Iniciar turno' })).toBeVisible();
});

test('a trip survives an immediate reload', async ({ capturingDrive: drive }) => {
  await takeOffer(drive);

  await drive.reloadPage();

  await expectFigure(drive, 'Llevas libres', '$76');
});

test('starting over returns to onboarding', async ({ capturingDrive: drive }) => {
  drive.page.once('dialog', (dialog) => dialog.accept());

  await drive.panel.getByRole('button', { name: 'Empezar de cero' }).click();

  await expect(drive.app.getByText('Lo que de verdad te queda')).toBeVisible();
});

test('without a session, the panel says why no bubble appears', async ({ idleDrive: drive }) => {
  await drive.showSampleCard('good');

  await expect(drive.panel).toContainText('No sale burbuja porque no hay un turno en curso');
});

test('without a JDK, a typed offer can still be taken', async ({ idleDrive: drive }) => {
  await drive.page.routeWebSocket(`**${HOST_PATHS.core}`, (socket) => socket.send('"missingJdk"'));
  await drive.reloadPage();
  await expect(drive.panel).toContainText('hace falta un JDK');
  await startSession(drive);

  await drive.showTypedCard({ fare: 124 });
  await tapBubbleButton(drive, 'took');

  await expectFigure(drive, 'Llevas libres', '$100');
});

test('a session starts while the core is still compiling', async ({ idleDrive: drive }) => {
  await drive.page.routeWebSocket(`**${HOST_PATHS.core}`, () => {});
  await drive.page.reload();

  await startSession(drive);

  await expect(drive.panel).toContainText('Preparando el lector de tarjetas');
});

test('at 320 px the app fills the screen, and the panel opens from the status bar', async ({ openDrive }) => {
  const drive = await openDrive({ seed: startPlannedApp(), viewport: { width: 320, height: 600 } });
  expect(await drive.app.owner().boundingBox()).toEqual({ x: 0, y: 32, width: 320, height: 568 });
  await startSession(drive);

  await takeOffer(drive);

  await expectFigure(drive, 'Llevas libres', '$76');
});

test('axe finds nothing in the panel and the bubble', async ({ capturingDrive: drive }) => {
  await drive.showSampleCard('good');
  await expect(drive.bubble).toContainText('Conviene');

  const violations = await listAxeViolations(drive.page.locator('body'));

  expect(violations).toEqual([]);
});
