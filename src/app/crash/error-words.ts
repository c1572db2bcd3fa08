/** The words of error messages that may leave the phone. Any other could be the user's. */
export const ERROR_WORDS: ReadonlySet<string> = new Set(
  `a abort aborted access after allocate allowed already an and another any are argument arguments
  array as assign assignment async at bad be because been before bind boolean bounds buffer busy but
  by byte bytes call callable callback called calling can can't canceled cancelled cannot caused
  character child children class closed code column columns commit component connect connection
  constraint constructor convert converted corrupt could couldn't create damaged database date decode
  defined delete denied depth destructure did directory disk does doesn't during element empty
  encode encoding end error exceeded exceeds exception exist exists expected failed failure false
  fetch fewer file finalizing folder for foreign format found from full function global got had has
  have hook hooks i/o illegal image in incorrect index infinite initialization initialized input
  insert instance instead integer internal into invalid is isn't it item iterable iterator its json
  key large left length limit load loaded locked long loop malformed many maximum memory method
  mismatch missing module more must name nan native navigation near nested no not null number object
  objects of offset on only open opened operation or out outside overflow parameter parameters
  params parse permission permitted position previous primary promise properties property query
  quota range read reading readonly refused rejected rejection released remove render rendered
  request required resolve response result return returned rollback row rows save saved select set
  setting should size space sqlite stack start state statement status storage stored string such
  supported symbol syntax table than that the there this timed timeout to token too transaction true
  type unable undefined unexpected unhandled unique unknown unsupported update used valid value
  values variable version was were when where which while with within without write writing`.split(
    /\s+/,
  ),
);
