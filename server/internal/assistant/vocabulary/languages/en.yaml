# English. Every other language includes these words, so the list also holds English words
# as they sound when written in an Indic script ("handred", "kaltivetar"). Model-written.
fallback: hi
counting:
  - zero/jiro, one/van, two/tu, three, four/fore, five/faiv, six/siks, seven/sevan, eight/eit, nine/nain
  - ten, eleven/ilevan, twelve/tvelv, thirteen/thartin, fourteen/fortin, fifteen, sixteen/sikstin, seventeen/sevantin, eighteen/etin, nineteen/naintin
numbers:
  2: couple of
  0.25: ¼, 1/4, quarter, quarter of an, quarter of a
  0.5: ½, 1/2, half, half a, half an, haaf
  0.75: ¾, 3/4, three quarters, three quarter, three fourth, three fourths, three quarters of an
  20: twenty, tventi
  30: thirty, tharti
  40: forty, fourty
  50: fifty
  60: sixty, siksti
  70: seventy, sevanti
  80: eighty
  90: ninety, nainti
multipliers:
  100: hundred, handred, handrad
  1000: thousand, thaujend, thaujand, thausand
  100000: lakh, lakhs, lac
fractionSuffixes:
  0.25: and a quarter, and quarter
  0.5: and a half, and half
  0.75: and three quarters, and three quarter
days:
  0: today, this morning, this afternoon, this evening, tonight
  1: yesterday, last night, last evening
  2: day before yesterday, day before
implements:
  rotavator: rotavator, rotavators, rotavater, rotovator, rotavetar, rotovetar, rotabhetar, rotabetar, rotaveter, rota vator, rota vetar, roto vetar, rota waiter, rotary, rotari, rotary tiller, rotar, rotor, rota, rotator, rotavating, rotavated, rotavation
  cultivator: cultivator, cultivators, cultivater, kaltivetar, kaltibhetar, kalti vetar, culti, kalti, tiller, tillar
  trolley: trolley, trolleys, trolly, troli, trali, trailer, trailor, trelar, treilar, tipper, tipar
  thresher: thresher, thrasher, threshar, thresar, treshar, tharesar, threshing, threshed, thrashing
  plough: plough, plow, ploughs, plau, plav, mb plough, mb plow, m b plough, disc plough, reversible plough, mould board, mouldboard
  laser_leveler: laser, lejar, lesar, laser leveler, laser leveller, leveler, leveller, levalar, levelar, lebhelar
  harvester: harvester, harvestor, harvestar, harbhestar, combine, kambain, kombain, reaper, ripar
  baler: baler, bailer, belar, baling, baled
tasks:
  plough: ploughing, ploughed, plowing, plowed
  cultivator: cultivating, cultivated, cultivation
  laser_leveler: levelling, leveling, levelled, leveled, levaling, level, leval
  harvester: harvesting, harvested, harvest, reaped, reaping
  trolley: transport, haulage, hauled, hauling, carting, transported, transporting, carted
units:
  acre: acre, acres, ac, acer, acers, aker, ekar, ekars, ekad, ekkar
  hour: hour, hours, hr, hrs, avar, avars, hourly
  minute: minute, minutes, min, mins, minat, minit, minits
  bigha: bigha, bighas, bighe, beegha, biga
  guntha: guntha, gunthas, gunthe, gunta, guntas
  hectare: hectare, hectares, hector, hectors, hectar, hektar, hekter, hekteyar, ha
  trip: trip, trips, load, loads, lod, round, rounds
  kanal: kanal, kanals, canal, canals
  cent: cent, cents
  # An owner in Assam, where a katha is a fifth of a bigha, may use the app in English.
  unknown: katha, kathas, kattha, katthas, kathe, katthe, cottah, cottahs, lessa, lecha
  quintal: quintal, quintals, qtl, kvintal, kuintal, kuntal
  bale: bale, bales, bail, bails, bel, bels, bundle, bundles, bandal
  fixed: fixed, fix, fiks, fiksd, lump sum, lumpsum, lamsam, flat, fixed price, fixed rate, contract, package
words:
  decimalPoint: point, paint, payint, dot
  conjunction: and, end
  article: a, an
  otherUnit: feet, foot, ft, fit, tyne, tynes, tine, tines, blade, blades, bottom, hp, horsepower, am, pm, clock, o clock, times, passes, km, litre, litres, liter, liters, litar
  reference: number, nambar, slip no, bill no, receipt no, sr no, sl no, s no, mahindra, swaraj, sonalika, john deere, massey, eicher, farmtrac
  currency: ₹, /-, rs, inr, rupee, rupees, rupis, bucks
  per: /, per, each, every, apiece
  rate: '@, at, rate, ret, rate of, at the rate of'
  total: =, total, totally, totalling, altogether, in all, all together, overall, amount, amt, bill, whole job, comes to, all in, all inclusive, for everything, entire job, whole field, the lot
  payment: advance, advans, edvans, paid, received, balance
  daysAgo: days ago, day ago, days back
  preposition: for, to, name, farmer, customer, party
  postposition: s
  honorific: mr, mrs, shri, sri, smt, sir, ji, bhai, uncle, garu, sahab, saab, saheb, ms, dr, madam, aunty, sardar, akka, amma, bhau
  place: village
  otherName: driver, from, son of, near, operator, father
  name: Kisan
  filler: >-
    i, we, he, she, they, it, me, my, our, his, her, him, their, the, this, that, of, on, in, with, by, is, was, were, are, has, have, had,
    did, done, doing, work, worked, job, field, fields, farm, land, plot, tractor, tractors, trektar, traktar, machine, mashin, ran, run, used, using,
    finished, completed, charge, charged, charges, charging, price, cost, please, add, log, note, down, write, put, record, enter, entry, new,
    session, ok, okay, um, uh, hmm, also, then, just, only, about, around, approx, approximately, morning, afternoon, evening, night, now,
    wheat, paddy, rice, maize, soybean, cotton, sugarcane, cane, straw, hay, sand, soil, bricks, manure, mustard, crop, took, went, made,
    make, came, tilled, tilling, gave, got, drove, spent, start, started, save, book, place, house, hey, hello, well, like, so,
    carried, delivered, cut, will, should, pay, later, owes, account, date, implement, quantity, qty, area, time, duration, slip,
    service, services, sign, signature, mobile, mob, phone, thanks, thank, you,
    kindly, sowing, tillage, fee, deal, agreed, groundnut, gram, millet, jowar, bajra, ragi, potato, onion, stubble, fodder, gravel, stones, mud, grain, market, sorry
nameHonorifics: bhai
keywords:
  suitability: suit, suits, suitable, size, fit, fits, match, pull, handle, hp, horsepower, implement, feet, overload, enough, attach, pair
  choice: which, best, right, buy, run, can
  diesel: diesel, dijal, disel, fuel, litre, liter, mileage, mailej, consumption, consume, average, burn, burning
  excess: high, higher, more, too, excess, extra, increase, increasing, why, reduce, save, saving, theft, stolen, leak, smoke, lot, rising
  pricing: rate, rates, ret, charge, breakeven, break, profit, loss, cost, costs, pricing, quote
