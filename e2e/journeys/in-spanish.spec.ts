import { PASSWORD } from '@wine/server/test/builders';
import { expect, test } from '../fixtures';
import { showToCamera, verdict } from '../steps/door';
import { addPhotos, inDays } from '../steps/organizer';
import { button, fillIn, heading, openTab, text } from '../steps/ui';

test.use({ locale: 'es-AR', viewport: { width: 1280, height: 800 } });

test('the whole job in Spanish, on a wide screen', async ({ page, stack }) => {
  const press = async (...names) => {
    for (const name of names) await button(page, name).click();
  };
  const email = 'facundo@example.com';
  await page.goto('/');
  await fillIn(page, { 'Fecha de nacimiento': '1985-11-02' });
  await press('Continuar', 'Crear cuenta');
  await fillIn(page, { Nombre: 'Facundo Güemes', 'E-mail': email, Contraseña: PASSWORD });
  await press('Ciudad', 'Salta Salta', 'Mandar código');
  await expect(heading(page, 'Revisá tu e-mail')).toBeVisible();
  await fillIn(page, { Código: await stack.codeFor(email) });
  await press('Confirmar');

  await openTab(page, 'Perfil');
  await press(/^Panel de organización/, 'Conectar cuenta de cobro', 'Autorizar', 'Continuar', 'Nuevo evento');
  await fillIn(page, {
    Título: 'Torrontés y empanadas',
    'Empieza, día': inDays(4),
    'Empieza, hora': '20:00',
    'Termina, día': inDays(4),
    'Termina, hora': '23:00',
    Dirección: 'Balcarce 800',
    Coordenadas: '-24,7802 -65,4119',
    'Capacidad total': '6',
  });
  await addPhotos(page, undefined, 'Galería');
  await press('Publicar', 'Nuevo tipo de entrada');
  await fillIn(page, { Nombre: 'General', Precio: '12.500', Capacidad: '40' });
  await press('Guardar', 'Ver como público', 'Comprar entradas', 'Sumar una: General');
  await expect(text(page, 'Quedan solo 6')).toBeVisible();
  await press('Ir a pagar', 'Pagar con Mercado Pago', 'Aprobar el pago', 'Ver mis entradas', /Válida$/);
  await showToCamera(page, await page.getByRole('img', { name: 'Código QR de la entrada' }).screenshot());
  expect((await stack.mailsTo(email)).at(-1).subject).toBe('Tus entradas para Torrontés y empanadas');

  await press('Volver');
  await openTab(page, 'Perfil');
  await press(/^Panel de organización/, /^Torrontés y empanadas/, 'Escanear entradas');
  await expect(verdict(page)).toContainText('Válida – ingreso registrado');
});
