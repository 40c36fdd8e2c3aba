/** SQL over an answer `r`: the words of its question. */
export const QUESTION_LABEL = `(SELECT question->>'label' FROM monitoring m, jsonb_array_elements(m.questions) question
  WHERE m.id = r."monitoringId" AND question->>'id' = r."questionId")`;
