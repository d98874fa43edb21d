# Names are matched without regard to case, spaces, punctuation, "and" or a possessive ending.

# What people call a security besides its listed name and ticker.
nicknames:
  AAL: [american airlines]
  AAPL: [apple, appl]
  ABNB: [airbnb]
  ADBE: [adobe]
  AMC: [amc entertainment]
  AMD: [advanced micro]
  AMZN: [amazon]
  ARKK: [ark innovation]
  AXP: [amex, american express]
  BA: [boeing]
  BABA: [alibaba]
  BAC: [bofa, b of a, boa, bank of america]
  BRK.A: [berkshire class a]
  BRK.B: [berkshire, berkshire hathaway, berkshire b, berkshire class b, brk]
  BUD: [budweiser, anheuser busch]
  C: [citi, citibank, citigroup]
  CAT: [caterpillar]
  CMG: [chipotle]
  COF: [capital one]
  COIN: [coinbase]
  COP: [conoco]
  COST: [costco]
  CVX: [chevron]
  DAL: [delta, delta airlines]
  DE: [john deere, deere]
  DIS: [disney, walt disney]
  DKNG: [draftkings]
  DOW: [dow inc, dow chemical]
  F: [ford]
  GE: [general electric]
  GM: [general motors, chevy]
  GME: [gamestop]
  GOOGL: [google, alphabet]
  GS: [goldman, goldman sachs]
  HD: [home depot]
  HOOD: [robinhood]
  HPQ: [hewlett packard]
  IBM: [big blue]
  INTC: [intel]
  JNJ: [j&j, johnson & johnson]
  JPM: [jp morgan, jp morgan chase, chase]
  KHC: [kraft, heinz]
  KO: [ko, coke, coca cola]
  LCID: [lucid motors]
  LLY: [lilly, eli lilly, eli lily]
  LMT: [lockheed]
  LULU: [lululemon]
  LUV: [southwest airlines]
  MCD: [mcdonalds, mcdonald, mickey ds]
  META: [meta, facebook, fb]
  MSFT: [microsoft]
  MSTR: [microstrategy]
  MU: [micron]
  NFLX: [netflix]
  NKE: [nike]
  NVDA: [nvidia, nvdia, invidia]
  NVO: [novo, novo nordisk]
  O: [realty income]
  ORCL: [oracle]
  OXY: [occidental]
  PEP: [pepsi]
  PG: [p&g, procter, procter & gamble, proctor & gamble]
  PLTR: [palantir]
  PTON: [peloton]
  PYPL: [paypal]
  QQQ: [qqqs, triple q, invesco qqq]
  RTX: [raytheon]
  SBUX: [starbucks, starbux]
  SCHD: [schwab dividend etf]
  SCHW: [schwab, charles schwab]
  SFM: [sprouts]
  SMCI: [supermicro]
  SNAP: [snapchat]
  SPY: [spy, spdr s&p 500]
  T: [at&t]
  TM: [toyota]
  TMUS: [t-mobile]
  TSLA: [tesla]
  TSM: [tsmc, taiwan semi, taiwan semiconductor]
  UAL: [united airlines]
  UBER: [uber]
  UNH: [united health, united healthcare]
  UNP: [union pacific]
  V: [visa]
  VOO: [vanguard s&p 500, vanguards s&p 500, vanguard 500]
  VTI: [vanguard total stock market, vanguard total market]
  VXUS: [vanguard total international]
  BND: [vanguard total bond]
  WMT: [walmart]
  XOM: [exxon, exxon mobil]

# The ETF that stands for each index, sector or asset.
indexes:
  SPY: [s&p, s&p 500, snp, snp 500, spx, standard & poors]
  QQQ: [nasdaq, nasdaq 100, nasdaq composite]
  DIA: [dow, dow jones, djia, dow jones industrial average]
  IWM: [russell, russell 2000]
sectors:
  XLK: [tech, technology]
  XLC: [communication services, communications, telecom]
  XLY: [consumer discretionary, discretionary sector, retail stocks]
  XLP: [consumer staples, staples]
  XLE: [energy, oil stocks, oil companies]
  XLF: [financials, financial sector, financial stocks, bank stocks, banking sector]
  XLV: [health care, health stocks, pharma]
  XLI: [industrials, industrial stocks, industrial sector]
  XLB: [materials]
  XLRE: [real estate sector, real estate stocks]
  XLU: [utilities, utility stocks]
  SMH: [semiconductors, semiconductor stocks, semis, chip stocks, chipmakers]
assets:
  GLD: [gold]
  SLV: [silver]
  USO: [oil, crude, crude oil]
  IBIT: [bitcoin, btc, crypto]
  BND: [bonds, bond market]
  IWM: [small caps, small cap stocks]
  VXUS: [international stocks, international markets, foreign stocks, overseas markets]
  VWO: [emerging markets]
  VNQ: [reits]
  EWJ: [japanese stocks, japanese market]
  MCHI: [chinese stocks, chinese market]
  INDA: [indian stocks, indian market]

# Investors whom people ask about. The first name identifies a tracked fund by manager or firm.
investors:
  - [Warren Buffett, warren buffet, buffett, buffet, oracle of omaha, uncle warren, warren]
  - [Cathie Wood, cathy wood, cathie woods, cathy woods, kathy wood, cathie, ark invest]
  - [Stanley Druckenmiller, stan druckenmiller, druck]
  - [Dan Loeb, daniel loeb]
  - [Michael Burry, burry, scion]
  - [Charlie Munger, munger]
  - [David Einhorn, einhorn, greenlight capital]
  - [Ken Griffin, citadel]
  - [Renaissance Technologies, jim simons, rentech]
  - [Steve Cohen, point72]
  - [Joel Greenblatt, greenblatt]
  - [Guy Spier]
  - [Gates Foundation]
  - [Nancy Pelosi, pelosi]

# Abbreviations that are tickers only when written with a dollar sign or as "PMI stock".
abbreviations: >-
  ac ach adr agi ai aka am amt api app apr apy arm asap ath atm aud aum bbb bf bs btw ca cad cagr cc
  cd cds ceo cfa cfd cfo cfp cgt chf cny cola cpa cpi cra dc dca dcf dd div diy drip dte dti ein ema
  emi eod eps er esg espp est et etc etf eth etn eu eur ev faq fcf fd fed fi fica fico fifo fire fmv
  fomo fsa ftse fx fy fyi gbp gdp gf gic gst hdhp heloc hoa hr hsa hst hysa id idk imo inc inr ipo
  ira irr irs isa iso itm iv jpy lifo llc lmao lol lt ltd ltv macd max mba mlm mlp mmf nav nba nfl
  nft nj nri nsf nso ny nyc nyse ok omg otc otm pay pb pc pdt pe peg pf pin plc pls pm pmi pos ppf ppi
  ps pto qe reit rmd rn roa roe roi roic ror rrsp rsi rsu rv sba sec sep sip sma spac ss ssa ssi ssn tbh tds
  tfsa tip tips tsp ttm tv tx ty uk us usa usd ux va vat vc vix vs wacc wtf yolo yoy ytd ytm

# Company names that are more often an ordinary word, a person or a place.
ambiguous_names: >-
  affirm arm ball bestbuy block boa booking carnival carrier chase coherent compass credo crown delta
  discover dover duke fox gap match nu pool progressive prudential root sea servicenow shell snap
  snowflake southern sprouts square strategy target toast travelers unity upstart waters williams
  workday zoom

# Companies that people mostly name as their bank, card, broker, platform or shop.
service_brands:
  [
    ABNB,
    ALLY,
    AMZN,
    AXP,
    BAC,
    BLK,
    C,
    COF,
    COIN,
    DASH,
    EBAY,
    EFX,
    ETSY,
    GOOGL,
    HOOD,
    HSBC,
    IBKR,
    INTU,
    JPM,
    LYFT,
    MA,
    MCO,
    MORN,
    MS,
    MSCI,
    NFLX,
    PYPL,
    RDDT,
    SCHW,
    SOFI,
    SPOT,
    TRU,
    UBER,
    V,
    WFC,
    WU,
  ]
