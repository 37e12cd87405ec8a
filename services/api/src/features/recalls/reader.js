import { latestRecallDate, LONGEST_DEFECT } from '#rules';
import { readTable } from '../../importing/table/readTable.js';

/** 한국교통안전공단's list. It has a row for each model and no ids: maker, date and reason make a recall. */
export async function read(files, context) {
  const recalls = new Map();
  const latest = latestRecallDate();
  let reversed = 0;

  const format = {
    name: { en: 'a list of recalls', ko: '리콜 목록' },
    columns: {
      maker: ['제작자', '제작사'],
      modelName: ['차명', 'model'],
      productionFrom: ['생산기간(부터)'],
      productionTo: ['생산기간(까지)'],
      publishedAt: ['리콜개시일', 'published_on'],
      defect: ['리콜사유'],
      title: ['제목'],
    },
    required: ['maker', 'modelName', 'publishedAt', 'defect'],
    take(row, file) {
      row.need('maker', 'modelName', 'publishedAt');
      const recall = {
        maker: row.text('maker'),
        publishedAt: row.date('publishedAt'),
        // Excel takes a reason that starts with a dash for a formula. The recall is real all the same.
        defect: row.holdsFormulaError('defect')
          ? ''
          : (row.text('defect', LONGEST_DEFECT) ?? ''),
      };
      if (recall.publishedAt > latest)
        row.skip(
          {
            en: `${row.heading('publishedAt')} is too far ahead`,
            ko: `${row.heading('publishedAt')}이(가) 너무 먼 미래임`,
          },
          {
            value: recall.publishedAt,
          },
        );
      const title = row.text('title');
      const period = {
        modelName: row.text('modelName'),
        productionFrom: row.date('productionFrom'),
        productionTo: row.date('productionTo'),
      };
      if (period.productionTo < period.productionFrom) reversed += 1;

      const key = JSON.stringify(recall);
      if (!recalls.has(key))
        recalls.set(key, {
          ...recall,
          title,
          periods: [],
          file: files.indexOf(file),
        });
      recalls.get(key).periods.push(period);
    },
  };

  for (const file of files) await readTable(file, [format], context);
  if (reversed)
    context.report.notes.push({
      en: `${reversed} production periods end before they start. They are kept as published, since either date may be the wrong one.`,
      ko: `생산기간 ${reversed}건은 끝이 시작보다 앞섭니다. 어느 날짜가 틀렸는지 알 수 없어 그대로 둡니다.`,
    });
  return { recalls: [...recalls.values()] };
}
