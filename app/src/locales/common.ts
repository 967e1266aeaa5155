import type { ErrorCode, Problem } from '@wine/contract';

export const common = {
  explore: ['Explorar', 'Explore'],
  myTickets: ['Mis entradas', 'My Tickets'],
  profile: ['Perfil', 'Profile'],
  back: ['Volver', 'Back'],
  close: ['Cerrar', 'Close'],
  cancel: ['Cancelar', 'Cancel'],
  done: ['Listo', 'Done'],
  save: ['Guardar', 'Save'],
  delete: ['Eliminar', 'Delete'],
  choose: ['Elegir', 'Choose'],
  show: ['Mostrar', 'Show'],
  hide: ['Ocultar', 'Hide'],
  retry: ['Reintentar', 'Try again'],
  more: ['Ver más', 'Show more'],
  loading: ['Cargando', 'Loading'],
  couldNotLoad: ['No pudimos cargarlo', "Couldn't load this"],
  connectionNeeded: ['Necesitás conexión', 'Connection needed'],
  loadsWhenOnline: [
    'Se va a cargar en cuanto vuelva la señal.',
    'This will load as soon as you are back online.',
  ],
  offline: ['Sin conexión. Tus entradas siguen disponibles.', 'Offline. Your tickets are still here.'],
  simulated: ['Demo: los pagos son simulados', 'Demo: payments are simulated'],
  notFound: ['Acá no hay nada', 'Nothing here'],
  notFoundHelp: [
    'El enlace puede estar incompleto o ya no existir.',
    'The link may be incomplete, or no longer exist.',
  ],
  goExplore: ['Ver eventos', 'See events'],
  city: ['Ciudad', 'City'],
  searchCity: ['Buscá por nombre', 'Search by name'],
  noCity: ['No encontramos esa ciudad. Probá con una cercana.', 'No such city. Try one nearby.'],
  placeCredit: [
    'Lugares: GeoNames, Georef e INDEC (CC BY 4.0)',
    'Places: GeoNames, Georef and INDEC (CC BY 4.0)',
  ],
  free: ['Gratis', 'Free'],
  upcoming: ['Próximos', 'Upcoming'],
  past: ['Pasados', 'Past'],
} as const;

export const errors = {
  UNREACHABLE: [
    'No pudimos conectarnos con el servidor. Probá de nuevo en un momento.',
    "Can't reach the server. Try again in a moment.",
  ],
  INVALID_INPUT: ['Revisá los campos marcados.', 'Check the marked fields.'],
  NOT_SIGNED_IN: ['Ingresá de nuevo para seguir.', 'Sign in again to go on.'],
  NOT_FOUND: ['No existe o ya no está disponible.', 'It does not exist, or is no longer available.'],
  TOO_LARGE: [
    'Es demasiado grande. Las fotos pueden pesar hasta 40 MB.',
    'It is too large. Photos can be up to 40 MB.',
  ],
  TOO_MANY_ATTEMPTS: [
    'Demasiados intentos. Probá de nuevo en {{minutes}} min.',
    'Too many attempts. Try again in {{minutes}} min.',
  ],
  INTERNAL_ERROR: ['Algo falló de nuestro lado. Probá de nuevo.', 'Something failed on our side. Try again.'],
  UNDERAGE: ['Tenés que tener 18 años o más.', 'You must be 18 or over.'],
  WRONG_CREDENTIALS: ['El e-mail o la contraseña no coinciden.', 'The e-mail or the password is wrong.'],
  WRONG_EMAIL_CODE: [
    'Ese no es el código. Revisá el último e-mail.',
    'That is not the code. Check the latest e-mail.',
  ],
  EMAIL_CODE_EXPIRED: ['El código venció. Pedí uno nuevo.', 'The code has expired. Ask for a new one.'],
  RESEND_TOO_SOON: [
    'Esperá un minuto antes de pedir otro código.',
    'Wait a minute before asking for another code.',
  ],
  NOT_AN_IMAGE: [
    'No es una imagen que podamos leer. Usá JPEG, PNG o WebP.',
    'It is not an image that we can read. Use JPEG, PNG or WebP.',
  ],
  NOT_PUBLISHABLE: [
    'Para publicar, completá los campos marcados.',
    'To publish, complete the marked fields.',
  ],
  PAYMENT_ACCOUNT_REQUIRED: [
    'Conectá una cuenta de cobro para vender entradas pagas.',
    'Connect a payment account to sell paid tickets.',
  ],
  LINK_FAILED: [
    'Mercado Pago no confirmó la conexión. Empezá de nuevo.',
    'Mercado Pago did not confirm the link. Start again.',
  ],
  HAS_ORDERS: [
    'Ya tiene pedidos, así que no se puede eliminar ni despublicar.',
    'It has orders, so it cannot be deleted or unpublished.',
  ],
  VENUE_IN_USE: [
    'Hay eventos en este lugar. Movelos o eliminalos primero.',
    'There are events at this venue. Move or delete them first.',
  ],
  EVENT_CLOSED: [
    'El evento terminó o se canceló, y ya no se puede cambiar.',
    'The event is over or cancelled, and can no longer be changed.',
  ],
  NOT_ON_SALE: ['Esas entradas no están a la venta ahora.', 'Those tickets are not on sale now.'],
  SOLD_OUT: [
    'Alguien se adelantó y no quedan tantas. Revisá tu selección.',
    'Someone got there first and fewer are left. Check your selection.',
  ],
  BUYER_LIMIT_REACHED: [
    'Supera el límite por persona. Podés sumar {{left}}.',
    'That is over the limit per buyer. You can add {{left}}.',
  ],
  HOLD_TIME_USED_UP: [
    'Tuviste lugares reservados sin pagar por mucho tiempo. Probá de nuevo en {{minutes}} min.',
    'You have held seats unpaid for too long. Try again in {{minutes}} min.',
  ],
  TOTAL_CHANGED: [
    'El precio cambió. Revisá el nuevo total antes de seguir.',
    'The price has changed. Check the new total before you go on.',
  ],
  DISCOUNT_UNKNOWN: ['Ese código no existe para este evento.', 'That code does not exist for this event.'],
  DISCOUNT_EXPIRED: ['Ese código venció.', 'That code has expired.'],
  DISCOUNT_USED_UP: ['Ese código ya se usó todas las veces posibles.', 'That code has been used up.'],
  ORDER_CLOSED: ['Esta reserva ya no está abierta.', 'This hold is no longer open.'],
  PROVIDER_UNAVAILABLE: [
    'Mercado Pago no responde. Probá de nuevo en un momento.',
    'Mercado Pago is not answering. Try again in a moment.',
  ],
  PROVIDER_REFUSED: [
    'Quien organiza no puede recibir pagos ahora. No te cobramos nada.',
    'The organizer cannot take payments right now. You have not been charged.',
  ],
} as const satisfies Record<ErrorCode | 'UNREACHABLE', unknown>;

export const problems = {
  required: ['Completá este dato.', 'This is required.'],
  invalid: ['Este dato no es válido.', 'This is not valid.'],
  too_long: ['Es demasiado largo.', 'This is too long.'],
  too_many: ['Llegaste al máximo permitido.', 'You have reached the most allowed.'],
  too_small: ['Tiene que ser mayor que cero.', 'It must be more than zero.'],
  too_large: ['Supera el máximo permitido.', 'This is above the most allowed.'],
  repeated: ['Ya existe uno igual.', 'There is already one like it.'],
  invalid_email: ['Escribí un e-mail como nombre@ejemplo.com.', 'Enter an e-mail like name@example.com.'],
  invalid_date: ['Elegí un día y una hora válidos.', 'Choose a valid day and time.'],
  invalid_amount: ['Escribí un monto como 15.000 o 15.000,50.', 'Enter an amount like 15.000 or 15.000,50.'],
  invalid_number: ['Escribí un número entero.', 'Enter a whole number.'],
  invalid_code: ['Revisá el código: está incompleto.', 'Check the code: it is incomplete.'],
  password_too_short: ['Usá al menos 8 caracteres.', 'Use at least 8 characters.'],
  photo_required: ['Agregá al menos una foto.', 'Add at least one photo.'],
  pin_required: ['Marcá el lugar en el mapa.', 'Place the pin on the map.'],
  venue_not_published: ['Publicá ese lugar primero.', 'Publish that venue first.'],
  ends_before_start: ['Tiene que ser después del inicio.', 'It must be after the start.'],
  in_the_past: ['Ese momento ya pasó.', 'That moment has passed.'],
  below_minimum_charge: [
    'Es menos de lo que Mercado Pago puede cobrar. Poné 0 si es gratis.',
    'That is less than Mercado Pago can charge. Enter 0 if it is free.',
  ],
  below_taken: [
    'No puede ser menos que lo ya vendido o reservado.',
    'It cannot be less than what is already sold or held.',
  ],
} as const satisfies Record<Problem, unknown>;
