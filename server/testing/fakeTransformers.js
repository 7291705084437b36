// Stands in for transformers.js in the report model's process. The last message says how to behave.
const env = (module.exports.env = {});
module.exports.pipeline = async (_task, model, { progress_callback: onProgress }) => {
  if (model === 'missing') throw new Error(`Could not locate the model at ${env.remoteHost}.`);
  onProgress({ status: 'progress', file: 'onnx/model_q4.onnx', progress: 50 });
  return async (chat) => {
    const { content } = chat.at(-1);
    if (content === 'crash') process.exit(3);
    while (content === 'hang');
    return [{ generated_text: [...chat, { role: 'assistant', content: ` ${process.pid} ` }] }];
  };
};
