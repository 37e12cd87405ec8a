import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { subsidiesQuery } from '@/services/announcements';
import {
  myRegionChosen,
  regionWatchSwitched,
  subsidyModelChosen,
} from '@/store/slices/subsidySlice';
import { useServerData } from './useServerData';
import { useVehicles } from './useVehicles';

/** The regions and models, the driver's choices, and the chosen model's amounts by region code. */
export function useSubsidy() {
  const dispatch = useDispatch();
  const { myRegionCode, modelCode, watchedRegionCodes } = useSelector(
    state => state.subsidy,
  );
  const { active } = useVehicles();
  const lists = useServerData(subsidiesQuery);
  const wanted = modelCode ?? active?.modelCode;
  const model = lists.data?.models.find(each => each.modelCode === wanted);
  const amountsQuery = useServerData(subsidiesQuery, model?.modelCode, {
    skip: !model,
  });
  const rows = model && amountsQuery.data?.amounts;
  const amounts = useMemo(
    () => rows && new Map(rows.map(amount => [amount.regionCode, amount])),
    [rows],
  );

  return {
    lists,
    model,
    amounts,
    amountsQuery,
    myRegionCode,
    isWatched: regionCode => watchedRegionCodes.includes(regionCode),
    chooseMyRegion: regionCode => dispatch(myRegionChosen(regionCode)),
    chooseModel: code => dispatch(subsidyModelChosen(code)),
    watch: (regionCode, on) =>
      dispatch(regionWatchSwitched({ regionCode, on })),
  };
}
