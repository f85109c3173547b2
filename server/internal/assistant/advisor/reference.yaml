# Reference figures of the built-in advisor. Every group names its source.
# `estimate` marks model-written figures that no publication or field test has confirmed.
sources:
  estimate:
    note: Model-written estimate for Indian two-wheel-drive tractors in medium soil.
  nebraska:
    url: http://farmindustrynews.com/print/tractors/dollars-saved
    note: >-
      A worked example by the director of the Nebraska Tractor Test Lab uses 17 and 18 hp-hours per US
      gallon at full power. 17.5 is 0.216 litres per hp-hour. The example is for 200 hp tractors.
  kisanIndia:
    url: https://www.kisanindia.in/web-stories/tips-for-farmers-5-6-or-7ft-which-rotavator-is-best-its-use-know-everything-here
    note: >-
      5 feet suits 30 to 40 hp, 6 feet 40 to 50 hp, and 7 feet 50 hp or more. The line below is fitted to
      those ranges; 4 and 8 feet are extrapolated.
  farmech:
    url: https://farmech.gov.in/FarmerGuide/MH/4mh.htm
    note: >-
      A mouldboard plough with 2 to 4 bottoms needs 30 to 40 hp and covers 1.5 to 2 hectares a day. That
      range is used for 2 bottoms; the step per bottom is a model-written estimate, and is stricter.

fullLoadLitresPerPtoHpHour: { value: 0.216, source: nebraska }
ptoShareOfEngineHp: { value: 0.85, source: estimate }
# An implement is marginal down to this share of the horsepower it requires, and overloads below it.
marginalHpShare: { value: 0.88, source: estimate }
# Used only when the request has no figure of the owner's.
defaultDieselRupeesPerLitre: { value: 92, source: estimate }
defaultDailyWageRupees: { value: 500, source: estimate }
workingHoursPerDay: { value: 8, source: estimate }
lubricantShareOfDiesel: { value: 0.05, source: estimate }
# Depreciation, interest, insurance and repairs at about 1,000 hours a year.
tractorRupeesPerHpHour: { value: 4, source: estimate }
suggestedMarkup: { value: 0.25, source: estimate }

# Required horsepower is baseHp + hpPerSize × size. `source` covers those two figures; the others
# (share of full-load diesel, work rate, and the implement's own hourly cost) are all estimates.
implements:
  rotavator:
    source: kisanIndia
    sizeUnit: feet
    sizes: [4, 5, 6, 7, 8]
    baseHp: -6
    hpPerSize: 8
    fullLoadShare: 0.62
    acresPerHourPerSize: 0.15
    rupeesPerHour: 70
  cultivator:
    source: estimate
    sizeUnit: tynes
    sizes: [5, 7, 9, 11, 13]
    baseHp: -8
    hpPerSize: 4.8
    fullLoadShare: 0.52
    acresPerHourPerSize: 0.14
    rupeesPerHour: 25
  plough:
    source: farmech
    sizeUnit: bottoms
    sizes: [1, 2, 3, 4]
    baseHp: 5
    hpPerSize: 15
    fullLoadShare: 0.62
    acresPerHourPerSize: 0.25
    rupeesPerHour: 45
  trolley:
    source: estimate
    sizeUnit: tonnes
    sizes: [2, 3, 5, 8, 10]
    baseHp: 12
    hpPerSize: 4.5
    fullLoadShare: 0.38
    rupeesPerHour: 50
  thresher:
    source: estimate
    sizeUnit: quintalsPerHour
    sizes: [8, 12, 16, 20, 25]
    baseHp: 14
    hpPerSize: 1.4
    fullLoadShare: 0.52
    rupeesPerHour: 110
  laser_leveler:
    source: estimate
    sizeUnit: feet
    sizes: [6, 7, 8]
    baseHp: 1
    hpPerSize: 7
    fullLoadShare: 0.56
    rupeesPerHour: 90
  harvester:
    source: estimate
    sizeUnit: feet
    sizes: [10, 12, 14]
    baseHp: 0
    hpPerSize: 5
    fullLoadShare: 0.68
    acresPerHourPerSize: 0.11
    rupeesPerHour: 600
  baler:
    source: estimate
    sizeUnit: feet
    sizes: [3, 4, 5]
    baseHp: 12
    hpPerSize: 7.5
    fullLoadShare: 0.56
    acresPerHourPerSize: 0.25
    rupeesPerHour: 350
