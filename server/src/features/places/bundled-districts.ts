/*
 * Model-written and approximate: positions can be off by several blocks, or more in the country.
 * An import of the official files replaces them.
 */

/** By city and province, `Name lat lng` with the signs left out. */
export const zones: Record<string, string> = {
  'Buenos Aires, CABA': `Agronomía 34.593 58.491; Almagro 34.609 58.421; Balvanera 34.610 58.403; Barracas 34.645 58.383; Belgrano 34.561 58.457;
    Boedo 34.630 58.418; Caballito 34.618 58.443; Chacarita 34.588 58.453; Coghlan 34.561 58.475; Colegiales 34.574 58.450;
    Constitución 34.626 58.384; Flores 34.633 58.462; Floresta 34.628 58.484; La Boca 34.635 58.363; La Paternal 34.597 58.468;
    Liniers 34.644 58.520; Mataderos 34.658 58.502; Monserrat 34.612 58.380; Monte Castro 34.618 58.507; Nueva Pompeya 34.650 58.418;
    Núñez 34.546 58.464; Palermo 34.582 58.425; Parque Avellaneda 34.648 58.477; Parque Chacabuco 34.636 58.437; Parque Chas 34.585 58.479;
    Parque Patricios 34.638 58.402; Puerto Madero 34.611 58.362; Recoleta 34.589 58.395; Retiro 34.592 58.377; Saavedra 34.553 58.488;
    San Cristóbal 34.624 58.401; San Nicolás 34.604 58.380; San Telmo 34.621 58.372; Vélez Sarsfield 34.632 58.493; Versalles 34.630 58.523;
    Villa Crespo 34.598 58.442; Villa del Parque 34.604 58.491; Villa Devoto 34.602 58.514; Villa General Mitre 34.610 58.469;
    Villa Lugano 34.675 58.476; Villa Luro 34.637 58.502; Villa Ortúzar 34.581 58.468; Villa Pueyrredón 34.582 58.503; Villa Real 34.619 58.526;
    Villa Riachuelo 34.692 58.464; Villa Santa Rita 34.616 58.482; Villa Soldati 34.665 58.446; Villa Urquiza 34.572 58.488`,
  'Mendoza, Mendoza': 'Centro 32.890 68.842; Quinta Sección 32.889 68.858',
  'Luján de Cuyo, Mendoza': `Chacras de Coria 32.987 68.879; Vistalba 33.028 68.915; Mayor Drummond 33.015 68.872; Perdriel 33.076 68.886;
    Agrelo 33.120 68.885; Las Compuertas 33.035 68.975`,
  'Maipú, Mendoza': 'Coquimbito 32.968 68.750; Russell 33.008 68.790; Lunlunta 33.045 68.825',
  'Tupungato, Mendoza': 'Gualtallary 33.390 69.270',
  'Tunuyán, Mendoza': 'Los Chacayes 33.600 69.240; Vista Flores 33.652 69.155',
  'San Carlos, Mendoza': 'Paraje Altamira 33.765 69.160',
  'Cafayate, Salta': 'Yacochuya 26.050 66.030; Valles Calchaquíes 26.090 65.972',
  'Sarmiento, San Juan': 'Pedernal 31.995 68.740',
};

/** By city and province, each with a few known points: `house-number lat lng`. */
export const streets: Record<string, Record<string, string>> = {
  'Buenos Aires, CABA': {
    'Av. Corrientes':
      '100 34.603 58.369; 1200 34.604 58.384; 3200 34.604 58.411; 4800 34.602 58.433; 6900 34.587 58.455',
    'Av. Santa Fe': '700 34.595 58.377; 1800 34.596 58.393; 3200 34.588 58.411; 5300 34.575 58.436',
    'Av. Córdoba': '300 34.598 58.371; 2200 34.599 58.399; 4100 34.597 58.425; 6400 34.583 58.448',
    'Av. Rivadavia':
      '400 34.607 58.372; 2700 34.610 58.406; 5400 34.620 58.441; 7000 34.629 58.463; 11600 34.639 58.529',
    'Av. del Libertador': '100 34.591 58.376; 2400 34.579 58.407; 4100 34.569 58.425; 8500 34.535 58.467',
    'Av. Cabildo': '1 34.575 58.436; 2000 34.562 58.456; 4900 34.539 58.476',
    'Av. Callao': '1 34.609 58.392; 1100 34.596 58.393; 2100 34.587 58.386',
    'Av. de Mayo': '500 34.608 58.374; 1500 34.609 58.388',
    'Av. Independencia': '100 34.617 58.368; 2200 34.618 58.398; 4400 34.623 58.428',
    'Av. Dorrego': '500 34.595 58.451; 1600 34.585 58.443; 2700 34.573 58.432',
    Defensa: '1 34.609 58.372; 1100 34.621 58.371; 1800 34.629 58.370',
    Gorriti: '3500 34.597 58.415; 5100 34.588 58.433; 6100 34.582 58.442',
    Honduras: '3700 34.595 58.416; 5000 34.588 58.430; 6100 34.581 58.441',
    Thames: '100 34.598 58.447; 1700 34.587 58.430; 2500 34.581 58.422',
  },
  'Mendoza, Mendoza': {
    'Av. San Martín': '1 32.903 68.843; 1100 32.891 68.839; 3000 32.871 68.834',
    'Av. Arístides Villanueva': '1 32.893 68.851; 800 32.891 68.862',
    'Av. Sarmiento': '1 32.891 68.839; 800 32.889 68.849',
  },
  'Luján de Cuyo, Mendoza': {
    Viamonte: '3500 33.008 68.884; 5400 32.984 68.881',
    'San Martín': '1 33.038 68.879; 6000 32.978 68.858',
  },
  'Maipú, Mendoza': { Urquiza: '100 32.950 68.748; 3500 32.985 68.755' },
  'Salta, Salta': { Balcarce: '1 24.789 65.413; 1000 24.777 65.412' },
  'Cafayate, Salta': { 'Av. Güemes': '1 26.073 65.976; 500 26.067 65.976' },
};
