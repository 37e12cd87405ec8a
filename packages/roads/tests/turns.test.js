import { asciiMap } from './support/asciiMap.js';
import { driverOn, oneWay } from './support/driving.js';

describe('at a crossroads with a block to go round', () => {
  const drawing = `
           n p
    w  S   x e
           
           s`;
  const ways = {
    sx: 'primary',
    xn: 'primary',
    xe: 'primary',
    xw: 'primary',
    npe: 'primary',
  };
  const mapWith = (...restrictions) =>
    asciiMap(drawing, ways, { restrictions });
  const noLeft = {
    from: 'sx',
    via: 'x',
    to: 'xw',
    restriction: 'no_left_turn',
  };

  test('a no-left-turn sends the route round, and leaves other turns and the way back alone', () => {
    const driver = driverOn(mapWith(noLeft));
    expect(driver.passes('s', 'w')).toMatch(/^sx(npe|epn)xw$/);
    expect([
      driver.passes('w', 's'),
      driver.passes('s', 'n'),
      driver.passes('n', 'w'),
    ]).toEqual(['wxs', 'sxn', 'nxw']);
  });

  test('the detour to a station beyond a no-left-turn goes round', () => {
    expect(driverOn(mapWith()).detour('s', 'S', 'n').metres).toBe(800);
    expect(driverOn(mapWith(noLeft)).detour('s', 'S', 'n').metres).toBe(1400);
    expect(driverOn(mapWith(noLeft)).detour('n', 'S', 's').metres).toBe(800);
  });

  test('an only-turn closes every other way out', () => {
    const driver = driverOn(
      mapWith({
        from: 'sx',
        via: 'x',
        to: 'xn',
        restriction: 'only_straight_on',
      }),
    );
    expect([
      driver.passes('s', 'e'),
      driver.passes('s', 'w'),
      driver.passes('e', 's'),
    ]).toEqual(['sxnpe', 'sxnpexw', 'exs']);
  });

  test('no_entry closes a road from several others', () => {
    const driver = driverOn(
      mapWith({
        from: ['sx', 'xn'],
        via: 'x',
        to: 'xw',
        restriction: 'no_entry',
      }),
    );
    expect([driver.passes('s', 'w'), driver.passes('n', 'w')]).toEqual([
      'sxnpexw',
      'npexw',
    ]);
  });

  test.each([
    [{ except: 'bicycle;psv' }, true],
    [{ except: 'psv; motorcar' }, false],
    [{ restriction: undefined, 'restriction:motorcar': 'no_left_turn' }, true],
    [{ restriction: undefined, 'restriction:hgv': 'no_left_turn' }, false],
    [{ type: 'restriction:hgv' }, false],
    [{ restriction: 'no_left_turn_on_red' }, false],
    [
      {
        restriction: undefined,
        'restriction:conditional': 'no_left_turn @ (07:00-09:00)',
      },
      false,
    ],
  ])('with %j it binds a car: %s', (tags, binds) => {
    expect(
      driverOn(mapWith({ ...noLeft, ...tags })).passes('s', 'w') !== 'sxw',
    ).toBe(binds);
  });

  test('a restriction that fits no roads is counted and changes nothing', () => {
    const map = mapWith(
      { ...noLeft, via: 'p' },
      { ...noLeft, to: 'gone', restriction: 'only_left_turn' },
    );
    expect(map.graph.summary).toMatchObject({
      restrictions: 0,
      skippedRestrictions: 2,
    });
    expect(driverOn(map).passes('s', 'w')).toBe('sxw');
  });
});

describe('on a dual carriageway with two gaps', () => {
  const drawing = `
    f  S  e         d
             
    a     b         c
    
          g`;
  const street = oneWay('primary');
  const ways = {
    ab: street,
    bc: street,
    cd: street,
    de: street,
    ef: street,
    be: 'primary',
    gb: 'living_street',
  };
  const noUTurn = {
    from: 'ab',
    via: ['be'],
    to: 'ef',
    restriction: 'no_u_turn',
  };
  const driverWith = (...restrictions) =>
    driverOn(asciiMap(drawing, ways, { restrictions }));

  test('a no-U-turn by way of the gap binds only those who came along the carriageway', () => {
    expect(driverWith().passes('a', 'f')).toBe('abef');
    expect(driverWith(noUTurn).passes('a', 'f')).toBe('abcdef');
    expect(driverWith(noUTurn).passes('g', 'f')).toBe('gbef');
    expect(driverWith(noUTurn).passes('a', 'e')).toBe('abe');
  });

  test('the way to a station beyond a no-U-turn goes round', () => {
    expect(
      driverWith(noUTurn).route('a', 'S').metres -
        driverWith().route('a', 'S').metres,
    ).toBeCloseTo(2000, -1);
  });

  test('an only-turn over two via ways holds to its end', () => {
    const driver = driverWith({
      from: 'ab',
      via: ['cd', 'bc'],
      to: 'de',
      restriction: 'only_u_turn',
    });
    expect([driver.passes('a', 'g'), driver.passes('g', 'f')]).toEqual([
      'abcdebg',
      'gbef',
    ]);
  });

  test('two restrictions both hold, though only U-turns in the gap are left', () => {
    const driver = driverWith(noUTurn, {
      from: 'bc',
      via: ['cd'],
      to: 'de',
      restriction: 'no_u_turn',
    });
    expect(driver.passes('a', 'f')).toBe('abebef');
  });
});
