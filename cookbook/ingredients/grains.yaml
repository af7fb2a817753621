# Rice
rice: { nutrientRef: ciqual:9100, gramsPerCup: 185 }
white-rice: { synonyms: [long-grain rice, long-grain white rice, instant rice, parboiled rice, easy-cook rice], parent: rice, nutrientRef: ciqual:9100, gramsPerCup: 185 }
basmati-rice: { synonyms: [basmati], parent: white-rice, substitutes: [jasmine-rice], nutrientRef: ciqual:9119, gramsPerCup: 185 }
jasmine-rice: { synonyms: [Thai rice], parent: white-rice, substitutes: [basmati-rice], nutrientRef: ciqual:9100, gramsPerCup: 185 }
brown-rice: { synonyms: [wholegrain rice], parent: rice, nutrientRef: ciqual:9102, gramsPerCup: 185 }
sushi-rice: { synonyms: [short-grain rice], parent: rice, nutrientRef: ciqual:9100, gramsPerCup: 200 }
arborio-rice: { synonyms: [risotto rice, carnaroli rice, paella rice], parent: rice, nutrientRef: ciqual:9100, gramsPerCup: 200 }
sticky-rice: { synonyms: [glutinous rice], parent: rice }
wild-rice: { nutrientRef: ciqual:9108, gramsPerCup: 160 }
cooked-rice: { synonyms: [cooked white rice, steamed rice, leftover rice, cooked jasmine rice, cooked basmati rice, microwave rice], parent: rice, substitutes: [cooked-brown-rice], nutrientRef: ciqual:9104, gramsPerCup: 158 }
cooked-brown-rice: { parent: brown-rice, substitutes: [cooked-rice], nutrientRef: ciqual:9103, gramsPerCup: 195 }

# Other grains
rolled-oats: { synonyms: [oats, oatmeal, porridge oats, old-fashioned oats, old-fashioned rolled oats, jumbo oats], substitutes: [quick-oats], allergens: [gluten], nutrientRef: ciqual:32140, gramsPerCup: 85 }
quick-oats: { synonyms: [instant oats, quick-cooking oats], substitutes: [rolled-oats], allergens: [gluten], nutrientRef: ciqual:32140, gramsPerCup: 85 }
steel-cut-oats: { name: steel-cut oats, synonyms: [pinhead oats, Irish oats], allergens: [gluten] }
gluten-free-oats: { name: gluten-free oats, synonyms: [gluten-free rolled oats], nutrientRef: ciqual:32140, gramsPerCup: 85 }
quinoa: { nutrientRef: ciqual:9345, gramsPerCup: 170 } # nearest food
cooked-quinoa: { parent: quinoa, nutrientRef: ciqual:9341, gramsPerCup: 185 }
couscous: { allergens: [gluten], nutrientRef: ciqual:9681, gramsPerCup: 173 }
cooked-couscous: { parent: couscous, allergens: [gluten], nutrientRef: ciqual:9683, gramsPerCup: 157 }
pearl-couscous: { synonyms: [Israeli couscous, giant couscous], allergens: [gluten], nutrientRef: ciqual:9810, gramsPerCup: 150 } # nearest food
bulgur: { synonyms: [bulgur wheat, bulghur, burghul, cracked wheat], allergens: [gluten], nutrientRef: ciqual:9690, gramsPerCup: 140 }
barley: { synonyms: [pearl barley], allergens: [gluten], nutrientRef: ciqual:9321, gramsPerCup: 200 }
farro: { synonyms: [spelt], allergens: [gluten], nutrientRef: ciqual:9001, gramsPerCup: 180 } # nearest food
freekeh: { allergens: [gluten] }
millet: {}
buckwheat: { synonyms: [kasha, buckwheat groats] }
wheat-berries: { allergens: [gluten] }
polenta: { synonyms: [grits], substitutes: [cornmeal], nutrientRef: usda:20022, gramsPerCup: 157 }
cooked-polenta: { synonyms: [polenta log, tube polenta, ready-made polenta], nutrientRef: ciqual:9615, gramsPerCup: 240, gramsPerPiece: 510, gramsPerUnit: { slice: 50 } }
semolina: { synonyms: [semolina flour, sooji], allergens: [gluten], nutrientRef: ciqual:9610, gramsPerCup: 167 }
wheat-germ: { allergens: [gluten], nutrientRef: ciqual:9660, gramsPerCup: 115 }
wheat-bran: { synonyms: [bran], allergens: [gluten], nutrientRef: ciqual:9621, gramsPerCup: 58 }
oat-bran: { allergens: [gluten], nutrientRef: ciqual:9640, gramsPerCup: 94 }

# Pasta and noodles
pasta: { synonyms: [dried pasta, pasta shapes], allergens: [gluten], nutrientRef: ciqual:9810, gramsPerCup: 100 }
spaghetti: { synonyms: [spaghetti pasta], parent: pasta, substitutes: [linguine, fettuccine], allergens: [gluten], nutrientRef: ciqual:9810, gramsPerCup: 100 }
linguine: { synonyms: [linguini, linguine pasta], parent: pasta, substitutes: [spaghetti, fettuccine], allergens: [gluten], nutrientRef: ciqual:9810, gramsPerCup: 100 }
fettuccine: { synonyms: [fettuccine pasta], parent: pasta, substitutes: [linguine, tagliatelle], allergens: [gluten], nutrientRef: ciqual:9810, gramsPerCup: 100 }
tagliatelle: { parent: pasta, substitutes: [fettuccine], allergens: [gluten, eggs], strictestDiet: vegetarian, nutrientRef: ciqual:9821 }
pappardelle: { parent: pasta, substitutes: [tagliatelle], allergens: [gluten, eggs], strictestDiet: vegetarian, nutrientRef: ciqual:9821 }
angel-hair-pasta: { synonyms: [angel hair, capellini, vermicelli], parent: pasta, allergens: [gluten], nutrientRef: ciqual:9810 }
bucatini: { parent: pasta, substitutes: [spaghetti], allergens: [gluten], nutrientRef: ciqual:9810 }
penne: { synonyms: [ziti, penne pasta], parent: pasta, substitutes: [rigatoni, fusilli], allergens: [gluten], nutrientRef: ciqual:9810, gramsPerCup: 95 }
rigatoni: { synonyms: [rigatoni pasta], parent: pasta, substitutes: [penne], allergens: [gluten], nutrientRef: ciqual:9810, gramsPerCup: 85 }
fusilli: { synonyms: [rotini, fusilli pasta], parent: pasta, substitutes: [penne, farfalle], allergens: [gluten], nutrientRef: ciqual:9810, gramsPerCup: 90 }
farfalle: { synonyms: [bow tie pasta, farfalle pasta], parent: pasta, substitutes: [fusilli, penne], allergens: [gluten], nutrientRef: ciqual:9810, gramsPerCup: 80 }
macaroni: { synonyms: [elbow macaroni], parent: pasta, substitutes: [pasta-shells], allergens: [gluten], nutrientRef: ciqual:9810, gramsPerCup: 115 }
pasta-shells: { synonyms: [conchiglie], parent: pasta, substitutes: [macaroni], allergens: [gluten], nutrientRef: ciqual:9810, gramsPerCup: 85 }
orecchiette: { parent: pasta, allergens: [gluten], nutrientRef: ciqual:9810, gramsPerCup: 95 }
orzo: { synonyms: [risoni, orzo pasta], parent: pasta, allergens: [gluten], nutrientRef: ciqual:9810, gramsPerCup: 180 }
lasagna-noodle: { plural: lasagna noodles, synonyms: [lasagne sheet, lasagna sheet], parent: pasta, allergens: [gluten], nutrientRef: ciqual:9810, gramsPerPiece: 25, gramsPerUnit: { sheet: 25 } }
whole-wheat-pasta: { synonyms: [wholemeal pasta], parent: pasta, allergens: [gluten], nutrientRef: ciqual:9870, gramsPerCup: 100 }
cooked-pasta: { parent: pasta, allergens: [gluten], nutrientRef: ciqual:9811, gramsPerCup: 140 }
gluten-free-pasta: { name: gluten-free pasta, nutrientRef: ciqual:9874, gramsPerCup: 100 }
cheese-ravioli: { synonyms: [ravioli], allergens: [gluten, eggs, milk], strictestDiet: omnivore, nutrientRef: usda:22901, gramsPerCup: 110, gramsPerPiece: 14 } # nearest food
cheese-tortellini: { synonyms: [tortellini], allergens: [gluten, eggs, milk], strictestDiet: omnivore, nutrientRef: usda:22901, gramsPerCup: 108, gramsPerPiece: 4 }
gnocchi: { synonyms: [potato gnocchi], allergens: [gluten, eggs, milk, sulfites], strictestDiet: vegetarian, nutrientRef: ciqual:26264, gramsPerCup: 150 }
noodles: { allergens: [gluten, eggs], strictestDiet: vegetarian, nutrientRef: ciqual:9863, gramsPerCup: 60 }
egg-noodles: { synonyms: [lo mein noodles, chow mein noodles], parent: noodles, allergens: [gluten, eggs], strictestDiet: vegetarian, nutrientRef: ciqual:9821, gramsPerCup: 38 }
ramen-noodles: { synonyms: [ramen, instant noodles], parent: noodles, allergens: [gluten, eggs, soy], strictestDiet: vegetarian, nutrientRef: ciqual:9863, gramsPerPiece: 85 }
udon-noodles: { synonyms: [udon], parent: noodles, allergens: [gluten] }
soba-noodles: { synonyms: [soba, buckwheat noodles], parent: noodles, allergens: [gluten] }
rice-noodles: { synonyms: [rice vermicelli, rice stick noodles, vermicelli noodles, rice sticks], nutrientRef: ciqual:9900, gramsPerCup: 90 }
glass-noodles: { synonyms: [cellophane noodles, bean thread noodles], substitutes: [rice-noodles], nutrientRef: ciqual:9902, gramsPerCup: 140 }
rice-paper-wrapper: { plural: rice paper wrappers, synonyms: [rice paper], nutrientRef: ciqual:9900, gramsPerPiece: 9, gramsPerUnit: { sheet: 9 } } # nearest food

# Crumbs and cereals
breadcrumbs: { synonyms: [bread crumbs, dried breadcrumbs, dry bread crumbs, dry breadcrumbs, dried bread crumbs], allergens: [gluten, soy, milk, sesame], strictestDiet: vegetarian, nutrientRef: ciqual:7500, gramsPerCup: 108 }
vegan-breadcrumbs: { synonyms: [vegan bread crumbs, dairy-free breadcrumbs], substitutes: [panko, breadcrumbs], allergens: [gluten, soy, sesame], nutrientRef: ciqual:7500, gramsPerCup: 108 }
panko: { synonyms: [panko breadcrumbs, panko bread crumbs, Japanese breadcrumbs], parent: breadcrumbs, substitutes: [italian-breadcrumbs], allergens: [gluten], nutrientRef: ciqual:7500, gramsPerCup: 60 } # nearest food
italian-breadcrumbs: { name: Italian breadcrumbs, synonyms: [seasoned breadcrumbs, seasoned bread crumbs, Italian bread crumbs, Italian-seasoned bread crumbs], parent: breadcrumbs, substitutes: [panko], allergens: [gluten, soy, milk, sesame], strictestDiet: omnivore, nutrientRef: usda:18376, gramsPerCup: 120 }
fresh-breadcrumbs: { synonyms: [fresh bread crumbs, white breadcrumbs, soft breadcrumbs, white bread crumbs], parent: breadcrumbs, substitutes: [panko], allergens: [gluten, soy], nutrientRef: ciqual:7200, gramsPerCup: 45 }
gluten-free-breadcrumbs: { name: gluten-free breadcrumbs, synonyms: [gluten-free panko, gluten-free bread crumbs], nutrientRef: ciqual:7500, gramsPerCup: 108 } # nearest food
matzo-meal: { allergens: [gluten] }
stuffing-mix: { synonyms: [stuffing], allergens: [gluten, soy, milk, celery], strictestDiet: omnivore }
croutons: { allergens: [gluten, milk], strictestDiet: vegetarian, nutrientRef: ciqual:7432, gramsPerCup: 35 }
cornflakes: { synonyms: [corn flakes], allergens: [gluten], nutrientRef: ciqual:32014, gramsPerCup: 28 }
crisp-rice-cereal: { synonyms: [Rice Krispies, rice bubbles, puffed rice], allergens: [gluten], nutrientRef: usda:08065, gramsPerCup: 27 }
granola: { allergens: [gluten, nuts], strictestDiet: vegetarian, nutrientRef: ciqual:32108, gramsPerCup: 115 }
muesli: { allergens: [gluten, milk, nuts, sulfites], strictestDiet: vegetarian, nutrientRef: ciqual:32004, gramsPerCup: 85 }

# Dried legumes
lentil: { plural: lentils, synonyms: [dried lentil], nutrientRef: ciqual:20359, gramsPerCup: 192 }
red-lentil: { plural: red lentils, synonyms: [masoor dal, split red lentil], parent: lentil, nutrientRef: ciqual:20535, gramsPerCup: 192 }
green-lentil: { plural: green lentils, synonyms: [Puy lentil, French lentil], parent: lentil, substitutes: [brown-lentil], nutrientRef: ciqual:20585, gramsPerCup: 192 }
brown-lentil: { plural: brown lentils, parent: lentil, substitutes: [green-lentil], nutrientRef: ciqual:20586, gramsPerCup: 192 }
split-pea: { plural: split peas, synonyms: [yellow split pea, green split pea, dried pea], nutrientRef: ciqual:20515, gramsPerCup: 197 }
dried-chickpea: { plural: dried chickpeas, synonyms: [dried garbanzo bean, dry chickpea], nutrientRef: ciqual:20516, gramsPerCup: 200 }
dried-bean: { plural: dried beans, synonyms: [dried black bean, dried kidney bean, dried white bean, dried pinto bean], nutrientRef: ciqual:20525, gramsPerCup: 184 }
mung-bean: { plural: mung beans, synonyms: [moong dal] }
textured-vegetable-protein: { synonyms: [TVP, soy curls], allergens: [soy] }
