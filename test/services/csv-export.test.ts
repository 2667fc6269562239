import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { COUNTRIES } from '../../src/domain/countries';
import { EXPENSE_CATEGORIES } from '../../src/domain/expense';
import { fromPesos, toPesos } from '../../src/domain/money';
import { MS_PER_DAY, toKm } from '../../src/domain/units';
import { startApp, type TestApp } from '../support/app';
import { arbitraryAmount } from '../support/arbitraries';
import { addExpense, completeOnboarding, planDay, START_DATE, startPlannedApp } from '../support/driver';
import { parseCsv, sumColumn } from '../support/parse-csv';

const ignoreProgress = () => {};

async function exportContent(app: TestApp): Promise<string> {
  await app.csvExport.exportRecords(ignoreProgress);
  return [...app.ports.fileExporter.contentByFileName.values()][0];
}

async function exportRows(app: TestApp) {
  return parseCsv(await exportContent(app), COUNTRIES[app.settings.getCountry()].csvDelimiter);
}

function addTrip({ trips, days }: TestApp, fare = fromPesos(100), distanceMetres = 12_000) {
  const offer = trips.judgeTrip(days.getCurrentDate(), { fare, distanceMetres, durationMin: 25 });
  trips.recordTrip(offer);
  return trips.findTrip(offer.id);
}

function startAppWithHistory(dayCount: number): TestApp {
  const app = startPlannedApp();
  for (let index = 0; index < dayCount; index++) {
    addExpense(app, 'wash', index + 1);
    app.ports.clock.advanceTime(MS_PER_DAY);
  }
  return app;
}

describe('format', () => {
  test('Mexico gets a byte order mark, commas and decimal points', async () => {
    const app = startPlannedApp();
    addTrip(app, fromPesos(1200.5), 12_500);

    expect((await exportContent(app)).split('\r\n')).toEqual([
      '\uFEFFFecha,Hora de registro,Concepto,Importe,Tarifa ofrecida,Monto sin descontar,Kilómetros,Minutos,Litros,Veredicto,Nota',
      expect.stringMatching(/^2027-03-01,\d\d:\d\d,Viaje,1200\.50,1200\.50,,12\.5,25,,Conviene,$/),
      '2027-03-01,,Combustible estimado por viajes,-25.00,,,,,,,',
      '',
    ]);
  });

  test('Argentina gets semicolons and decimal commas, with no thousands separator', async () => {
    const app = startApp();
    app.settings.saveCountry('AR');
    addExpense(app, 'fuel', 1_234_567.8, { litres: 40.125 });

    expect(await exportContent(app)).toContain(';Combustible;-1234567,80;;;;;40,125;;\r\n');
  });

  test('headings and items follow the language', async () => {
    const app = startPlannedApp();
    app.settings.savePreferences({ language: 'en' });
    addExpense(app, 'oil', 300);

    expect(await exportRows(app)).toMatchObject([{ Date: '2027-03-01', Item: 'Oil', Amount: '-300.00' }]);
  });

  test.each(['=1+1', '+52 55 1234', '-5', '@taller', '=1+1\nsegunda línea'])(
    'the note %j stays text',
    async (note) => {
      const app = startPlannedApp();
      addExpense(app, 'other', 10, { note });

      expect(await exportRows(app)).toMatchObject([{ Nota: `'${note}` }]);
    },
  );

  test('a note keeps its accents, quotes, separators and line breaks', async () => {
    const app = startPlannedApp();
    const note = 'Afinación, "El Güero";\r\naño 2027';
    addExpense(app, 'other', 10, { note });

    expect(await exportRows(app)).toMatchObject([{ Nota: note }]);
  });
});

describe('totals', () => {
  test('a receipt that is only recorded is listed without changing the sum', async () => {
    const app = startPlannedApp();
    addExpense(app, 'fuel', 900, { receiptUse: 'recordOnly' });

    expect(await exportRows(app)).toMatchObject([{ Importe: '0.00', 'Monto sin descontar': '900.00' }]);
  });

  const metres = fc.integer({ min: 100, max: 999_000 });
  const arbitraryDay = fc.record({
    costs: fc.record({ fixedCost: arbitraryAmount, withheldPercent: fc.integer({ min: 0, max: 60 }) }),
    trips: fc.array(
      fc.record({ fare: arbitraryAmount, metres, tip: arbitraryAmount, isCancelled: fc.boolean() }),
    ),
    expenses: fc.array(
      fc.record({
        category: fc.constantFrom(...EXPENSE_CATEGORIES),
        amount: arbitraryAmount,
        receiptUse: fc.constantFrom('chargeDay', 'recordOnly'),
      }),
    ),
    actuals: fc.record({
      actualPayout: fc.option(arbitraryAmount, { freq: 2 }),
      actualDistanceMetres: fc.option(metres, { freq: 2 }),
    }),
  });

  test("the amount and distance columns add up to any day's totals", () =>
    fc.assert(
      fc.asyncProperty(arbitraryDay, async ({ costs, trips, expenses, actuals }) => {
        const app = startApp();
        completeOnboarding(app);
        app.plans.saveDrivingCosts(costs);
        planDay(app);
        for (const { fare, metres, tip, isCancelled } of trips) {
          const { id } = addTrip(app, fare, metres);
          app.trips.correctTrip(id, { tip });
          app.trips.setTripCancelled(id, isCancelled);
        }
        for (const expense of expenses)
          app.expenses.saveExpense({ ...app.expenses.createDraft(), ...expense });
        app.session.closeDay(START_DATE, actuals);

        const rows = await exportRows(app);

        const { totals } = app.days.getCurrentDay();
        expect(sumColumn(rows, 'Importe')).toBe(toPesos(totals.net));
        expect(sumColumn(rows, 'Kilómetros')).toBe(toKm(totals.distanceMetres));
      }),
      { numRuns: 40 },
    ));
});

describe('a long history', () => {
  test('every day is exported once, oldest first', async () => {
    const rows = await exportRows(startAppWithHistory(50));

    expect(rows.map((row) => Number(row.Importe))).toEqual(
      Array.from({ length: 50 }, (_, index) => -1 - index),
    );
  });

  test('progress is reported for each chunk', async () => {
    const fractions: number[] = [];

    await startAppWithHistory(25).csvExport.exportRecords((fraction) => fractions.push(fraction));

    expect(fractions).toEqual([0.4, 0.8, 1]);
  });

  test('other tasks run between chunks', async () => {
    const app = startAppWithHistory(20);
    const events: string[] = [];

    await app.csvExport.exportRecords(() => {
      events.push('chunk');
      setTimeout(() => events.push('task'));
    });

    expect(events).toEqual(['chunk', 'task', 'chunk', 'task']);
  });

  test('pending tasks run before the first chunk', async () => {
    const app = startAppWithHistory(1);
    const events: string[] = [];
    setTimeout(() => events.push('task'));

    await app.csvExport.exportRecords(() => events.push('chunk'));

    expect(events).toEqual(['task', 'chunk']);
  });
});

test('no file is shared when the records are deleted during the export', async () => {
  const app = startApp();
  const { id } = addExpense(app, 'wash', 80);

  const outcome = await app.csvExport.exportRecords(() => app.expenses.deleteExpense(id));

  expect(outcome).toBe('noRecords');
  expect(app.ports.fileExporter.contentByFileName.size).toBe(0);
});

test('the export rejects when the file cannot be written', async () => {
  const app = startAppWithHistory(1);
  app.ports.fileExporter.shareCsv = () => Promise.reject(new Error('ENOSPC'));

  await expect(app.csvExport.exportRecords(ignoreProgress)).rejects.toThrow('ENOSPC');
});
