import { Option } from 'commander';
import {
  CONNECTORS,
  FUEL_BRANDS,
  FUEL_TYPES,
  POWERTRAINS,
  PREFERENCES,
} from '#rules';

const EXAMPLES = `
Examples:
  evfuel plan --from 서울 --to 부산 --level 20 --target 80 --fuel gasoline --tank 50 --economy 12
  evfuel plan --from 37.5663,126.9779 --to 부산 --level 100 --battery 77 --efficiency 5
  evfuel plan --from 서울 --to 강릉,stay=900 --return --level 80 --battery 77 --efficiency 5
A plug-in hybrid takes the flags of both.`;

const commaList = text => text.split(',').map(item => item.trim());

/** `openSample({ onBuild })` gives the service to plan on when nothing has been imported. */
export function addPlanCommand(program, openSample) {
  program
    .command('plan')
    .description('find where to stop on a trip')
    .optionsGroup('Trip:')
    .requiredOption('--from <place>', 'a place name, or lat,lng')
    .requiredOption('--to <place>', 'a place name, or lat,lng')
    .option(
      '--via <place>',
      'a place on the way, up to five in order. Add ,stay=MINUTES for a stay, and ,leave=PERCENT if you can charge or fill there',
      (text, earlier = []) => [...earlier, text],
    )
    .option(
      '--return',
      'drive back to the start. --to may then have a stay and a level too',
    )
    .requiredOption('--level <percent>', 'the level now')
    .option(
      '--target <percent>',
      'the level to fill to (default: only what the trip needs)',
    )
    .addOption(
      new Option(
        '--prefer <aim>',
        'what a minute is worth (default: balanced)',
      ).choices(PREFERENCES),
    )
    .option('--reserve <percent>', 'the level to keep in hand (default: 10)')
    .option(
      '--arrive <percent>',
      'the level to arrive with, if above the reserve',
    )
    .option(
      '--range <percent>',
      'the share of its economy that the car gets (default: 100; a battery 80 or 90 in winter)',
    )
    .option('--avoid-tolls', 'keep Recommended off toll roads')
    .option(
      '--cruise <km/h>',
      'your usual speed on the expressway (default: 105)',
    )
    .option('--light-car', 'a 경차, which pays half the toll')
    .option('--heading <degrees>', 'the direction of travel at the start')
    .option(
      '--depart <time>',
      'such as 2026-08-01T09:00:00+09:00 (default: now)',
    )
    .option('--max-added <minutes>', 'the most driving that a stop may add')
    .option('--pick <id>', 'make this eligible station the stop')
    .option('--avoid <ids>', 'stations to leave out', commaList)
    .addOption(
      new Option(
        '--powertrain <kind>',
        'by default, what the figures imply',
      ).choices(POWERTRAINS),
    )
    .option('--json', 'print the reply of POST /routes/plan')
    .optionsGroup('Fuel:')
    .option('--fuel <type>', FUEL_TYPES.join(', '))
    .option('--tank <litres>', 'tank capacity')
    .option('--economy <km per litre>', 'fuel economy')
    .option('--brands <list>', FUEL_BRANDS.join(', '), commaList)
    .option('--self', 'self-service stations only')
    .optionsGroup('Charging:')
    .option('--battery <kWh>', 'battery capacity')
    .option('--efficiency <km per kWh>', 'electric efficiency')
    .option(
      '--connectors <list>',
      `${CONNECTORS.join(', ')} (default: dcCombo,acSlow)`,
      commaList,
    )
    .addOption(
      new Option(
        '--speed <speed>',
        'by default, fast for a car with a fast connector',
      ).choices(['fast', 'slow', 'any']),
    )
    .option(
      '--card <card>',
      '"ministry", or the id of the operator whose member card you hold',
    )
    .option('--operators <ids>', 'these operators only', commaList)
    .option('--min-kw <kW>', 'chargers of at least this power only')
    .option('--home-price <won per kWh>', 'to compare with charging at home')
    .option('--max-dc <kW>', 'the most that the car takes on DC')
    .option(
      '--fast-charge <minutes>',
      'its time from 10 to 80% (default: by --max-dc, or else 30)',
    )
    .option('--max-ac <kW>', 'the most that the car takes on AC (default: 7)')
    .option(
      '--battery-level <percent>',
      "a plug-in hybrid's battery level, if not --level",
    )
    .option(
      '--battery-target <percent>',
      "a plug-in hybrid's battery target, if not --target",
    )
    .addHelpText('after', EXAMPLES)
    .action(async flags => (await import('./run.js')).run(flags, openSample));
}
