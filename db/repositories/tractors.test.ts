import { deleteRecord, updateRecord } from '@/db/records';
import { findTractorSummary } from '@/db/repositories/tractors';
import { addFuelFill, addMaintenanceTask, addServiceRecord, addTractor } from '@/test/builders';
import { createTestLedger } from '@/test/createTestLedger';

describe('findTractorSummary', () => {
  let ledger;
  let tractorId;

  beforeEach(() => {
    ledger = createTestLedger();
    tractorId = addTractor(ledger, { initialHourMeter: '100' }).id;
  });

  function addService(hourMeter) {
    addServiceRecord(ledger, { taskId: addMaintenanceTask(ledger, { tractorId }).id, hourMeter });
  }

  it('ignores the readings of other tractors', () => {
    addFuelFill(ledger, { hourMeter: '900' });

    expect(findTractorSummary(ledger, tractorId).hourMeter).toBe('100');
  });

  it('advances the hour meter with a service', () => {
    addFuelFill(ledger, { tractorId, hourMeter: '110' });
    addService('118');

    expect(findTractorSummary(ledger, tractorId).hourMeter).toBe('118');
  });

  it('lowers the hour meter when 1200 is corrected to 120', () => {
    const fill = addFuelFill(ledger, { tractorId, hourMeter: '1200' });

    updateRecord(ledger, 'fuelFill', fill.id, { hourMeter: '120' });

    expect(findTractorSummary(ledger, tractorId).hourMeter).toBe('120');
  });

  it('ignores a deleted fill', () => {
    addFuelFill(ledger, { tractorId, hourMeter: '110' });
    deleteRecord(ledger, 'fuelFill', addFuelFill(ledger, { tractorId, hourMeter: '1200' }).id);

    expect(findTractorSummary(ledger, tractorId).hourMeter).toBe('110');
  });

  it('continues the hours through a broken meter and its replacement', () => {
    addFuelFill(ledger, { tractorId, hourMeter: '2340' });
    addFuelFill(ledger, { tractorId, hourMeter: null });
    addFuelFill(ledger, { tractorId, hourMeter: '5', isNewMeter: true });
    addFuelFill(ledger, { tractorId, hourMeter: '12' });

    expect(findTractorSummary(ledger, tractorId)).toMatchObject({ hourMeter: '2352', meterReading: '12' });
  });

  it('continues from a service that took the last reading of the old meter', () => {
    addFuelFill(ledger, { tractorId, hourMeter: '2330' });
    addService('2340');
    addFuelFill(ledger, { tractorId, hourMeter: '12', isNewMeter: true });

    expect(findTractorSummary(ledger, tractorId).hourMeter).toBe('2352');
  });

  it('reports the consumption of the latest interval that has a figure', () => {
    addFuelFill(ledger, { tractorId, hourMeter: '100' });
    addFuelFill(ledger, { tractorId, hourMeter: '110', litres: '45' });
    addFuelFill(ledger, { tractorId, hourMeter: '130', isAfterMissedFill: true });

    expect(findTractorSummary(ledger, tractorId).litresPerHour).toBe(4.5);
  });
});
