# Spanish. Accents are ignored on lookup. Model-written.
groupsDigitsWithDot: true
soundFolds: v>b
counting:
  - cero, uno/un/una, dos, tres, cuatro, cinco, seis, siete, ocho, nueve
  - diez, once, doce, trece, catorce, quince, dieciséis, diecisiete, dieciocho, diecinueve
  - veinte, veintiuno/veintiún/veintiuna, veintidós, veintitrés, veinticuatro, veinticinco, veintiséis, veintisiete, veintiocho, veintinueve
numbers:
  0.25: un cuarto de, cuarto de
  0.5: medio, media
  0.75: tres cuartos, tres cuartos de
  30: treinta
  40: cuarenta
  50: cincuenta
  60: sesenta
  70: setenta
  80: ochenta
  90: noventa
  100: cien, ciento
  200: doscientos, doscientas
  300: trescientos, trescientas
  400: cuatrocientos, cuatrocientas
  500: quinientos, quinientas
  600: seiscientos, seiscientas
  700: setecientos, setecientas
  800: ochocientos, ochocientas
  900: novecientos, novecientas
multipliers:
  1000: mil
fractionSuffixes:
  0.25: y cuarto, y un cuarto
  0.5: y medio, y media
  0.75: y tres cuartos
days:
  0: hoy, esta mañana, esta tarde
  1: ayer, anoche
  2: anteayer, antier, antes de ayer
implements:
  rotavator: rotavator, rotovator, rotovátor, rotavador, rotocultor, rotocultivador, rotocultivadora, fresadora, fresa
  cultivator: cultivador, cultivadora, rastra, chisel
  trolley: remolque, remolques, tráiler, acoplado, carreta
  thresher: trilladora, desgranadora
  plough: arado, vertedera
  laser_leveler: niveladora, nivelador, láser, niveladora láser
  harvester: cosechadora, segadora, combinada
  baler: empacadora, enfardadora, embaladora, rotoempacadora
tasks:
  plough: arar, aré, aramos, arada, arando, labrar, labré, labranza
  thresher: trilla, trillar, trillé, trillamos, trillando
  harvester: cosecha, cosechar, coseché, cosechamos, siega
  laser_leveler: nivelación, nivelar, nivelé, nivelamos, nivelado
  baler: empacar, empaqué, empacamos, empacado, enfardé
  trolley: acarreo, transporte
units:
  acre: acre, acres
  hour: hora, horas, h
  minute: minuto, minutos
  hectare: hectárea, hectáreas, has
  trip: viaje, viajes, vuelta, vueltas, carga, cargas
  kanal: kanales, canales
  quintal: quintal, quintales
  bale: paca, pacas, fardo, fardos, bala, balas, alpaca, alpacas
  fixed: precio fijo, fijo, precio cerrado, tanto alzado, destajo, suma global, monto global, tarifa fija, tarifa plana, precio único, pago único
words:
  decimalPoint: coma, punto
  conjunction: y
  otherUnit: pies, rejas, discos, caballos, cv, pasadas, veces, kilómetros, litros
  currency: rupia, rupias, peso, pesos, euro, euros, $, €
  per: por, cada, la, el
  rate: tarifa, precio, a razón de
  total: total, en total, por todo, todo, importe, suma, todo incluido, por el trabajo completo
  payment: anticipo, adelanto, pagó, pagado
  daysAgo: hace
  preposition: para, nombre, agricultor, cliente, donde
  honorific: don, doña, señor, señora, sr, sra, tío, compadre, tía, comadre, señorita, vecino, vecina
  place: pueblo, aldea
  otherName: conductor, tractorista, hijo de
  filler: >-
    a, de, del, al, en, con, los, las, lo, le, les, se, me, mi, su, yo, que, es, son, fue, fueron, era, he, hemos, hice, hicimos, hizo, hecho, trabajo, trabajé, trabajamos, trabajó, trabajando, estuve, estuvimos,
    pasé, pasamos, pasada, usé, usamos, llevé, llevamos, di, dimos, eché, saqué, terminé, terminamos, cobré, cobro, cobrar, cobramos, cobrando, cóbrale, debe, sale, salió, quedó, anota, anotar, anótale, apunta, apúntale,
    registra, registrar, agrega, añade, pon, ponle, por favor, campo, finca, parcela, terreno, tierra, tierras, rancho, lote, tractor, máquina, trigo, maíz, arroz, caña, paja, arena, abono, cebada, grano,
    mañana, tarde, noche, día, días, bueno, pues, oye, vale, eh, este, unos, unas, como, más, cuenta, servicio, fecha, cantidad, ver,
    monto, sorgo, soja, soya, avena, frijol, alfalfa, heno, rastrojo, grava, leña, estiércol, ladrillos, huerta, potrero, chacra, milpa
verbStems: trabaj, cobr, anot, apunt, registr, termin, llev, estuv, hicim, pasam, transport, acarre, realiz, utiliz, acab
keywords:
  suitability: tamaño, apero, aperos, implemento, adecuado, adecuada, caballos, potencia, cv, tirar, jalar, arrastrar
  choice: cuál, qué, puede, conviene, sirve
  diesel: diésel, gasóleo, gasoil, combustible, consumo, consume, litros, gasta
  excess: mucho, tanto, demasiado, alto, más, subió, aumentó, ahorrar, reducir, robo, humo
  pricing: tarifa, cobrar, cobro, rentable, ganancia, pérdida, perder, equilibrio, costo, coste
