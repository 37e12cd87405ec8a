/** Bounds how long one query holds the database. */
const MOST_AT_ONCE = 200;

/**
 * A function that asks one question of `answerAll(questions)`, which gives their answers in order.
 * Questions that come while one batch is being answered make up the next, so a crowd costs few
 * queries, and a lone caller waits for nobody.
 */
export function gathered(answerAll) {
  const waiting = [];
  let isAnswering = false;

  async function answerWaiting() {
    isAnswering = true;
    while (waiting.length > 0) {
      const batch = waiting.splice(0, MOST_AT_ONCE);
      await answerAll(batch.map(({ question }) => question)).then(
        answers => batch.forEach(({ resolve }, at) => resolve(answers[at])),
        error => batch.forEach(({ reject }) => reject(error)),
      );
    }
    isAnswering = false;
  }

  return question =>
    new Promise((resolve, reject) => {
      waiting.push({ question, resolve, reject });
      if (!isAnswering) answerWaiting();
    });
}
