# The words of a class are interchangeable to the intent classifier, so an example that uses one
# covers the others. Inflected forms match too.
first_name: >-
  aaron adam ahmed aisha alex alice alicia amanda amy ana andrea andrew andy angela anna anthony
  ashley ben beth bob brandon brian carlos carol charlie chloe chris claire dan dana daniel dave david
  diana diego dylan elena elizabeth emily emma eric ethan fatima george greg hannah harry henry ian
  isabella jacob jake james jamie jane jason jeff jen jennifer jenny jess jessica jim joe john jordan
  jose josh juan julia julie justin karen kate katie kelly kevin kim kyle laura lauren leo liam linda
  lisa lucas lucy luis luke marcus maria mary matt matthew maya megan melissa mia michael michelle
  mike mohammed nancy natalie nick nicole nina noah olivia omar patrick paul peter priya rachel rahul
  raj rebecca richard robert ryan sam samantha sara sarah scott sean sofia sophie stephanie steve
  steven susan taylor thomas tim tom tony tyler wei william zoe
relation: >-
  aunt boss boyfriend brother buddy colleague cousin coworker dad daughter father friend girlfriend
  grandfather grandma grandmother grandpa husband mom mother neighbor parent partner roommate sister
  son spouse uncle wife
rise: climb gain jump moon pop rally rebound rip rise rocket rose skyrocket soar spike surge flying
fall: >-
  bleed collapse crater crushed decline dip dive drop fall fallen hammered nosedive plummet plunge
  sank selloff sink slid slide slip slump tank tumble
recent: afternoon currently lately latest morning newest overnight recent today tonight yesterday
dispose: bail ditch dump exit liquidate offload sell trim unload
acquire: accumulate buy grab purchase scoop
portfolio: holdings portfolio position
largest: biggest heaviest highest largest top
afraid: afraid anxious freaking nervous panic panicking scare spooked stressed terrified worried
advise: advice advise recommend recommendation suggest suggestion
mispriced: bargain cheap expensive overpriced overvalued pricey underpriced undervalued
reach: achieve hit reach
